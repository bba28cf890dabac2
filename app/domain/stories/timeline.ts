import type { TimeRange } from '../wordTiming';

/** "Previous" restarts a sentence that has played for longer than this. */
const RESTART_THRESHOLD_MS = 1200;
const WORDS_PER_MINUTE = 130;

/** A sentence with its position in the story. */
export interface StoryLine<Sentence> {
  sentence: Sentence;
  sceneIndex: number;
  /** The index of the sentence's first token in the narration's timings. */
  firstWordIndex: number;
}

export function listStoryLines<Sentence extends { tokens: readonly unknown[] }>(
  scenes: readonly { sentences: readonly Sentence[] }[],
): StoryLine<Sentence>[] {
  const lines: StoryLine<Sentence>[] = [];
  let firstWordIndex = 0;
  scenes.forEach((scene, sceneIndex) => {
    for (const sentence of scene.sentences) {
      lines.push({ sentence, sceneIndex, firstWordIndex });
      firstWordIndex += sentence.tokens.length;
    }
  });
  return lines;
}

/** Returns the index of the last sentence that has started, so a subtitle stays through a pause. */
export function findSentenceIndex(spans: readonly TimeRange[], positionMs: number): number {
  return Math.max(0, spans.filter(({ startMs }) => startMs <= positionMs).length - 1);
}

export function getPreviousSentenceStart(spans: readonly TimeRange[], positionMs: number): number {
  const index = findSentenceIndex(spans, positionMs);
  const startMs = spans[index]?.startMs ?? 0;
  return positionMs - startMs > RESTART_THRESHOLD_MS ? startMs : (spans[index - 1]?.startMs ?? 0);
}

/** Returns null during the last sentence. */
export function getNextSentenceStart(
  spans: readonly TimeRange[],
  positionMs: number,
): number | null {
  return spans[findSentenceIndex(spans, positionMs) + 1]?.startMs ?? null;
}

/** Returns the start of the sentence at `lastPositionMs`, or 0 if the story was heard to its end. */
export function getResumePosition(spans: readonly TimeRange[], lastPositionMs: number): number {
  const index = findSentenceIndex(spans, lastPositionMs);
  const hasEnded = lastPositionMs >= (spans.at(-1)?.endMs ?? 0);
  return index === 0 || hasEnded ? 0 : (spans[index]?.startMs ?? 0);
}

export function estimateMinuteCount(wordCount: number): number {
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}

/** Formats a position as `m:ss`. */
export function formatPosition(positionMs: number): string {
  const seconds = Math.floor(positionMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
