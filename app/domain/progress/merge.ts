import {
  hasReachedStage,
  type CardCheck,
  type LessonProgress,
  type PracticeSession,
  type ProgressRecord,
  type ReviewItem,
  type StoryProgress,
} from './records';

function mergeCardChecks(left: CardCheck, right: CardCheck): CardCheck {
  return left.checkedAt <= right.checkedAt ? left : right;
}

function mergeLessonProgress(left: LessonProgress, right: LessonProgress): LessonProgress {
  return {
    ...left,
    stage: hasReachedStage(left.stage, right.stage) ? left.stage : right.stage,
    openedAt: Math.max(left.openedAt, right.openedAt),
  };
}

/** An unreviewed item loses to any reviewed one, and to an unreviewed one created before it. */
function mergeReviewItems(left: ReviewItem, right: ReviewItem): ReviewItem {
  const order =
    (left.reviewedAt ?? -1) - (right.reviewedAt ?? -1) ||
    right.dueAt - left.dueAt ||
    right.intervalDays - left.intervalDays;
  return {
    ...(order >= 0 ? left : right),
    lapses: Math.max(left.lapses, right.lapses),
    passCount: Math.max(left.passCount, right.passCount),
  };
}

function mergeStoryProgress(left: StoryProgress, right: StoryProgress): StoryProgress {
  const order = left.updatedAt - right.updatedAt || left.lastPositionMs - right.lastPositionMs;
  return { ...(order >= 0 ? left : right), step: Math.max(left.step, right.step) };
}

function mergePracticeSessions(left: PracticeSession, right: PracticeSession): PracticeSession {
  return {
    ...left,
    durationMs: Math.max(left.durationMs, right.durationMs),
    markCount: Math.max(left.markCount, right.markCount),
  };
}

/**
 * Merges two versions of one record. The merge is commutative, associative and idempotent.
 * `server/src/myna/progress/merge.py` implements the same rules.
 */
export function mergeRecords(left: ProgressRecord, right: ProgressRecord): ProgressRecord {
  if (left.type === 'cardCheck' && right.type === left.type) return mergeCardChecks(left, right);
  if (left.type === 'reviewItem' && right.type === left.type) return mergeReviewItems(left, right);
  if (left.type === 'lessonProgress' && right.type === left.type) {
    return mergeLessonProgress(left, right);
  }
  if (left.type === 'storyProgress' && right.type === left.type) {
    return mergeStoryProgress(left, right);
  }
  if (left.type === 'practiceSession' && right.type === left.type) {
    return mergePracticeSessions(left, right);
  }
  throw new TypeError(`Cannot merge left.type=${left.type} with right.type=${right.type}`);
}
