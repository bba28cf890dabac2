/** The six steps, in order. `StoryProgress.step` is a position in this list, from 1. */
export const STORY_STEPS = ['watch', 'readAlong', 'follow', 'fluency', 'retell', 'recite'] as const;

export type StoryStep = (typeof STORY_STEPS)[number];

/** The steps that the child records scene by scene. */
export type RecordedStep = Extract<StoryStep, 'retell' | 'recite'>;

export function getStoryStep(stepNumber: number): StoryStep {
  return STORY_STEPS[stepNumber - 1] ?? 'watch';
}

/** Retelling is from the pictures alone, so neither subtitles nor the transcript may show. */
export function isTextHidden(step: StoryStep): boolean {
  return step === 'retell';
}

/** Returns the ids of the latest stories that the child has begun and not yet recited. */
export function listUnfinishedStoryIds(
  progress: Readonly<Record<string, { updatedAt: number }>>,
  recitedStoryIds: readonly string[],
  maxCount: number,
): string[] {
  return Object.entries(progress)
    .filter(([storyId]) => !recitedStoryIds.includes(storyId))
    .sort(([, left], [, right]) => right.updatedAt - left.updatedAt)
    .slice(0, maxCount)
    .map(([storyId]) => storyId);
}
