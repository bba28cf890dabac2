import type { Card, CardSet, Passage, Story } from '@/api/generated';

import { listClipUrls } from '../cardSet';

function listStatuses({ mediaStatus, clipStatus, videoStatus }: Story) {
  return [mediaStatus, clipStatus, videoStatus];
}

export function isRendering(story: Story | undefined): boolean {
  return story !== undefined && listStatuses(story).includes('pending');
}

export function isFullyRendered(story: Story): boolean {
  return listStatuses(story).every((status) => status === 'ready');
}

/** Returns `story` as it is once a render request has restarted its failed parts. */
export function markRenderRequested(story: Story): Story {
  const restart = (status: Story['mediaStatus']) => (status === 'failed' ? 'pending' : status);
  return {
    ...story,
    mediaStatus: restart(story.mediaStatus),
    clipStatus: restart(story.clipStatus),
    videoStatus: restart(story.videoStatus),
  };
}

export function listStoryMediaUrls(story: Story): string[] {
  const urls = [
    story.thumbnailUrl,
    ...Object.values(story.narrations).flatMap((item) => [item?.audioUrl, item?.videoUrl]),
    ...story.scenes.flatMap((scene) => [scene.imageUrl, ...listClipUrls(scene)]),
    ...story.scenes.flatMap((scene) => scene.sentences.flatMap(listClipUrls)),
    ...story.words.flatMap((word) => [word.imageUrl, ...listClipUrls(word)]),
  ];
  return [...new Set(urls.filter((url) => typeof url === 'string'))];
}

/** Returns the story as Practice cards: one per sentence, or one per scene. */
export function createStoryCardSet(story: Story, unit: 'sentence' | 'scene'): CardSet {
  const passages = story.scenes.map(({ sentences, audio }, sceneIndex): Passage => ({
    id: `${story.id}.scene-${sceneIndex + 1}`,
    text: sentences.map(({ text }) => text).join(' '),
    translation: sentences.map(({ translation }) => translation).join(''),
    sentences,
    audio,
  }));
  const commonFields = {
    lessonId: null,
    imageSetId: null,
    explanation: null,
    speaker: null,
    isKeySentence: false,
    mediaStatus: story.clipStatus,
  };
  const cards = passages.flatMap((passage, sceneIndex): Card[] => {
    const sceneFields = { ...commonFields, imageUrl: story.scenes[sceneIndex]?.imageUrl ?? null };
    return unit === 'scene'
      ? [{ ...sceneFields, ...passage, kind: 'paragraph', passageId: null }]
      : passage.sentences.map((sentence, index) => ({
          ...sceneFields,
          id: `${passage.id}.sentence-${index + 1}`,
          kind: 'sentence',
          text: sentence.text,
          translation: sentence.translation,
          passageId: passage.id,
          sentences: [sentence],
          audio: sentence.audio,
        }));
  });
  const { words, clipStatus, contentVersion } = story;
  return { cards, passages, words, mediaStatus: clipStatus, contentVersion };
}
