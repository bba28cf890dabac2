import { getDeckKey, type DeckRef } from './deck';
import {
  isDeckRecord,
  type CardCheck,
  type CheckStage,
  type DeckRecord,
  type LessonProgress,
  type PracticeSession,
  type ProgressRecord,
  type ReviewItem,
  type StoryProgress,
} from './records';

type Table<Row> = Readonly<Record<string, Row>>;

export interface DeckProgress {
  lesson: LessonProgress;
  /** Checks by stage, then by card id. */
  checks: Readonly<Record<CheckStage, Table<CardCheck>>>;
  /** Review items by card id. */
  reviewItems: Table<ReviewItem>;
}

/** All records of one child, indexed by deck key, story id and session id. */
export interface ChildProgress {
  decks: Table<DeckProgress>;
  stories: Table<StoryProgress>;
  sessions: Table<PracticeSession>;
}

export const EMPTY_PROGRESS: ChildProgress = { decks: {}, stories: {}, sessions: {} };

export function createDeckProgress(deck: DeckRef): DeckProgress {
  return {
    lesson: { type: 'lessonProgress', deck, stage: 'notStarted', openedAt: 0 },
    checks: { preview: {}, consolidate: {} },
    reviewItems: {},
  };
}

export function getDeckProgress(progress: ChildProgress, deck: DeckRef): DeckProgress {
  return progress.decks[getDeckKey(deck)] ?? createDeckProgress(deck);
}

export function putDeckRecord(deckProgress: DeckProgress, record: DeckRecord): DeckProgress {
  const { checks, reviewItems } = deckProgress;
  switch (record.type) {
    case 'lessonProgress':
      return { ...deckProgress, lesson: record };
    case 'reviewItem':
      return { ...deckProgress, reviewItems: { ...reviewItems, [record.cardId]: record } };
    case 'cardCheck': {
      const stageChecks = { ...checks[record.stage], [record.cardId]: record };
      return { ...deckProgress, checks: { ...checks, [record.stage]: stageChecks } };
    }
  }
}

/** Inserts or replaces `records`. Tables and decks that they do not touch keep their identity. */
export function putRecords(progress: ChildProgress, records: ProgressRecord[]): ChildProgress {
  const decks: Record<string, DeckProgress> = {};
  const stories: Record<string, StoryProgress> = {};
  const sessions: Record<string, PracticeSession> = {};
  for (const record of records) {
    if (isDeckRecord(record)) {
      const deckKey = getDeckKey(record.deck);
      const deckProgress = decks[deckKey] ?? getDeckProgress(progress, record.deck);
      decks[deckKey] = putDeckRecord(deckProgress, record);
    } else if (record.type === 'storyProgress') {
      stories[record.storyId] = record;
    } else {
      sessions[record.id] = record;
    }
  }
  return {
    decks: putRows(progress.decks, decks),
    stories: putRows(progress.stories, stories),
    sessions: putRows(progress.sessions, sessions),
  };
}

function putRows<Row>(table: Table<Row>, rows: Table<Row>): Table<Row> {
  return Object.keys(rows).length === 0 ? table : { ...table, ...rows };
}

export function removeDeck(progress: ChildProgress, deck: DeckRef): ChildProgress {
  const decks = { ...progress.decks };
  delete decks[getDeckKey(deck)];
  return { ...progress, decks };
}

export function listDeckRecords({ lesson, checks, reviewItems }: DeckProgress): DeckRecord[] {
  return [
    lesson,
    ...Object.values(checks.preview),
    ...Object.values(checks.consolidate),
    ...Object.values(reviewItems),
  ];
}
