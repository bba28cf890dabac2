import { createStory } from '../../../../testing/fixtures/stories';
import { createStoryCardSet, listStoryMediaUrls } from '../media';
import { getSleepVolume, startSleepTimer } from '../sleepTimer';
import { listUnfinishedStoryIds } from '../steps';
import {
  findSentenceIndex,
  getNextSentenceStart,
  getPreviousSentenceStart,
  getResumePosition,
} from '../timeline';

const SPANS = [
  { startMs: 0, endMs: 2000 },
  { startMs: 3000, endMs: 5000 },
  { startMs: 6000, endMs: 8000 },
];

describe('timeline', () => {
  it('keeps a sentence current through the pause after it', () => {
    expect(findSentenceIndex(SPANS, 2900)).toBe(0);
  });

  it('goes back one sentence just after a sentence starts', () => {
    expect(getPreviousSentenceStart(SPANS, 6500)).toBe(3000);
  });

  it('restarts a sentence that is well under way', () => {
    expect(getPreviousSentenceStart(SPANS, 7500)).toBe(6000);
  });

  it('has no next sentence during the last one', () => {
    expect(getNextSentenceStart(SPANS, 6000)).toBeNull();
  });

  it.each([
    [4200, 3000],
    [8000, 0],
    [99_000, 0],
  ])('resumes position %i at %i', (lastPositionMs, expectedMs) => {
    expect(getResumePosition(SPANS, lastPositionMs)).toBe(expectedMs);
  });
});

it('fades the volume over the last 30 seconds of the sleep timer', () => {
  const timer = startSleepTimer(15, 0);
  const volumes = [0, 870_000, 885_000, 900_000].map((now) => getSleepVolume(timer, now));
  expect(volumes).toEqual([1, 1, 0.5, 0]);
});

it('lists the latest stories that have not been recited', () => {
  const progress = {
    oldest: { step: 1, updatedAt: 1 },
    older: { step: 2, updatedAt: 2 },
    finished: { step: 6, updatedAt: 4 },
    newest: { step: 6, updatedAt: 3 },
  };
  expect(listUnfinishedStoryIds(progress, ['finished'], 2)).toEqual(['newest', 'older']);
});

it('gives each sentence card its own clip and its scene as the passage', () => {
  const { cards, passages } = createStoryCardSet(createStory('fox'), 'sentence');
  expect(cards[1]).toMatchObject({
    text: 'He sees grapes.',
    passageId: passages[0]!.id,
    audio: { female: { url: '/media/sentence-0-1-female.m4a' } },
  });
});

it('lists the media of both voices for a download', () => {
  expect(listStoryMediaUrls(createStory('fox'))).toEqual(
    expect.arrayContaining([
      '/media/fox-male.mp4',
      '/media/fox-female.m4a',
      '/media/fox-scene-1.webp',
      '/media/scene-0-male.m4a',
      '/media/sentence-1-0-female.m4a',
      '/media/grapes-male.m4a',
    ]),
  );
});
