import { alignRecording } from '../../app/domain/alignment';
import { findWordIndex, snapToWord } from '../../app/domain/wordTiming';
import { callApi } from '../account/helpers';
import { openCard } from '../lessons/helpers';
import { expect, test } from '../support/test';
import {
  checkUnit,
  clearTrace,
  countPlays,
  openRenderedLesson,
  readPlayedNames,
  readTrace,
  recordAttempt,
  traceAudio,
  warmUpMicrophone,
} from './helpers';

const SENTENCE = 'Here is an apple for you.';

/** Opens a card of the first lesson, waits until it has played once, and returns its clip. */
async function openPractice(page, text) {
  await traceAudio(page);
  const { token } = await openRenderedLesson(page);
  await openCard(page, text);
  await expect(page.getByText('Now you say it!')).toBeVisible();
  await clearTrace(page);
  const { cards, words } = await callApi(token, 'GET', '/cards?lessonId=myna-3a-1a');
  return { token, words, clip: cards.find((card) => card.text === text).audio.female };
}

function readStoredSegment(page) {
  return page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.includes('/recordings/'));
    return JSON.parse(localStorage.getItem(key)).value[0].segments[0];
  });
}

test('acceptance 5: at 0.75x the highlight moves word by word in time with the audio', async ({
  page,
}) => {
  const { clip } = await openPractice(page, SENTENCE);
  await expect(page.getByRole('radio', { name: 'Slow' })).toBeChecked();

  await page.getByRole('button', { name: 'Listen', exact: true }).click();
  await expect.poll(() => countPlays(page)).toBe(1);
  await expect(page.getByRole('button', { name: 'Listen', exact: true })).toBeVisible();

  const { plays, highlights } = await readTrace(page);
  expect(await readPlayedNames(page, { clip })).toEqual(['clip']);
  expect(plays).toMatchObject([{ positionMs: 0, rate: 0.75, preservesPitch: true }]);
  expect(highlights.map(({ text }) => text)).toEqual(SENTENCE.split(' '));
  // The median, because a busy machine can delay any single word.
  const errorsMs = highlights
    .map(({ positionMs }, index) => Math.abs(positionMs - clip.timings[index].startMs))
    .sort((a, b) => a - b);
  expect(errorsMs[2]).toBeLessThan(200);
});

test("acceptance 6: tapping the midpoint of the child's waveform plays from there", async ({
  page,
}) => {
  const { clip } = await openPractice(page, SENTENCE);
  await warmUpMicrophone(page);
  await recordAttempt(page, { seconds: 2 });

  await page.getByRole('slider', { name: 'My waveform' }).click();

  await expect.poll(() => readPlayedNames(page, { clip })).toEqual(['recording']);
  const { plays, highlights } = await readTrace(page);
  // The length of the recording varies, so the expected word is derived from what was stored.
  const segment = await readStoredSegment(page);
  const timings = alignRecording(clip, segment);
  const midpointMs = snapToWord(timings, segment.durationMs / 2);
  expect(Math.abs(plays[0].positionMs - midpointMs)).toBeLessThan(segment.durationMs / 100);
  const wordIndex = findWordIndex(timings, Math.round(plays[0].positionMs));
  expect(highlights[0].text).toBe(SENTENCE.split(' ')[wordIndex]);
  expect(wordIndex).toBeGreaterThan(0);
});

test('acceptance 12: a long press on "apple" plays the word, A-P-P-L-E and the word', async ({
  page,
}) => {
  const { token, words } = await openPractice(page, SENTENCE);

  await page.getByRole('button', { name: 'apple', exact: true }).click({ delay: 700 });

  await expect(page.getByRole('dialog').getByText('苹果')).toBeVisible();
  await expect.poll(() => countPlays(page)).toBe(7);
  // Headless Chromium has no system voice, so the server's clips name the letters.
  const { letters } = await callApi(token, 'GET', '/media/letters');
  const clips = {
    word: words.find(({ text }) => text === 'apple').audio.female,
    ...Object.fromEntries([...'aple'].map((letter) => [letter, letters[letter].female])),
  };
  expect(await readPlayedNames(page, clips)).toEqual(['word', ...'apple', 'word']);
  expect((await readTrace(page)).highlights.map(({ text }) => text)).toEqual([...'APPLE']);
});

test('recitation: the child hides the text, peeks, recites and checks the card', async ({
  page,
}) => {
  await openPractice(page, SENTENCE);
  const uploads = [];
  page.on(
    'request',
    (request) => request.postDataBuffer()?.length > 4000 && uploads.push(request.url()),
  );
  const word = page.getByRole('button', { name: 'apple', exact: true });

  await page.getByRole('button', { name: 'Hide words' }).click();
  await expect(page.getByRole('button', { name: 'a…' })).toHaveCount(2);
  await page.getByRole('button', { name: 'Hide all' }).click();
  await expect(page.getByRole('button', { name: 'a…' })).toHaveCount(0);

  await page.getByRole('button', { name: 'Hold to peek' }).hover();
  await page.mouse.down();
  await expect(word).toBeVisible();
  await page.mouse.up();
  await expect(word).toBeHidden();

  await checkUnit(page);
  await expect(page.getByText('Card 8 of 10')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show words' })).toBeVisible();
  expect(uploads).toEqual([]);
});
