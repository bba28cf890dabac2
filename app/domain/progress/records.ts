import { getDeckKey, type DeckRef } from './deck';

export const LESSON_STAGES = [
  'notStarted',
  'preview',
  'review',
  'consolidate',
  'mastered',
] as const;
export type LessonStage = (typeof LESSON_STAGES)[number];
export type CheckStage = 'preview' | 'consolidate';
export type MarkResult = 'checked' | 'again';

// Every timestamp is in milliseconds since the Unix epoch.

export interface CardCheck {
  type: 'cardCheck';
  deck: DeckRef;
  cardId: string;
  stage: CheckStage;
  checkedAt: number;
}

export interface LessonProgress {
  type: 'lessonProgress';
  deck: DeckRef;
  stage: LessonStage;
  /** When the lesson was last opened, or selected as the class's position in the textbook. */
  openedAt: number;
}

export interface ReviewItem {
  type: 'reviewItem';
  deck: DeckRef;
  cardId: string;
  intervalDays: number;
  dueAt: number;
  lapses: number;
  /** The number of due reviews passed. */
  passCount: number;
  /** When a review last changed the schedule. Null until the first review. */
  reviewedAt: number | null;
}

export interface StoryProgress {
  type: 'storyProgress';
  storyId: string;
  step: number;
  lastPositionMs: number;
  updatedAt: number;
}

/** Practice during one app launch on one local day. Only the device that created it writes it. */
export interface PracticeSession {
  type: 'practiceSession';
  id: string;
  /** `yyyy-MM-dd` in the device's time zone. */
  localDate: string;
  durationMs: number;
  markCount: number;
}

export type DeckRecord = CardCheck | LessonProgress | ReviewItem;
export type ProgressRecord = DeckRecord | StoryProgress | PracticeSession;

export function isDeckRecord(record: ProgressRecord): record is DeckRecord {
  return 'deck' in record;
}

export function hasReachedStage(stage: LessonStage, minimumStage: LessonStage): boolean {
  return LESSON_STAGES.indexOf(stage) >= LESSON_STAGES.indexOf(minimumStage);
}

/** Two records with the same key are versions of one record. */
export function getRecordKey(record: ProgressRecord): string {
  switch (record.type) {
    case 'cardCheck':
      return `cardCheck/${getDeckKey(record.deck)}/${record.cardId}/${record.stage}`;
    case 'lessonProgress':
      return `lessonProgress/${getDeckKey(record.deck)}`;
    case 'reviewItem':
      return `reviewItem/${getDeckKey(record.deck)}/${record.cardId}`;
    case 'storyProgress':
      return `storyProgress/${record.storyId}`;
    case 'practiceSession':
      return `practiceSession/${record.id}`;
  }
}
