import { formatLocalDate, getDayStart } from './calendar';
import type { ChildProgress } from './childProgress';
import type { DeckOutlines } from './deck';
import type { LessonStage, StoryProgress } from './records';
import { listReviewEntries, type ReviewEntry } from './reviewList';
import { countStreakDays } from './streak';

const REPORT_DAY_COUNT = 28;

export interface ProgressReport {
  /** The last 28 local days, oldest first, ending today. */
  days: { localDate: string; durationMs: number }[];
  streakDays: number;
  lessonCountByStage: Record<LessonStage, number>;
  checkedCardCount: number;
  /** Distinct word cards that have been checked. */
  learnedWordCount: number;
  stories: StoryProgress[];
  /** Cards with at least one lapse, most lapses first. */
  lapsedEntries: ReviewEntry[];
}

function sumDurationByDay({ sessions }: ChildProgress, now: number): ProgressReport['days'] {
  const durationByDate = new Map<string, number>();
  for (const { localDate, durationMs } of Object.values(sessions)) {
    durationByDate.set(localDate, (durationByDate.get(localDate) ?? 0) + durationMs);
  }
  return Array.from({ length: REPORT_DAY_COUNT }, (_, index) => {
    const localDate = formatLocalDate(getDayStart(now, index + 1 - REPORT_DAY_COUNT));
    return { localDate, durationMs: durationByDate.get(localDate) ?? 0 };
  });
}

export function buildProgressReport(
  progress: ChildProgress,
  outlines: DeckOutlines,
  now: number,
): ProgressReport {
  const lessonCountByStage = { notStarted: 0, preview: 0, review: 0, consolidate: 0, mastered: 0 };
  const learnedWords = new Set<string>();
  let checkedCardCount = 0;
  for (const [deckKey, { lesson, checks }] of Object.entries(progress.decks)) {
    lessonCountByStage[lesson.stage] += 1;
    checkedCardCount += Object.keys(checks.preview).length;
    for (const card of outlines[deckKey]?.cards ?? []) {
      if (card.kind === 'word' && checks.preview[card.id])
        learnedWords.add(card.text.toLowerCase());
    }
  }
  return {
    days: sumDurationByDay(progress, now),
    streakDays: countStreakDays(Object.values(progress.sessions), now),
    lessonCountByStage,
    checkedCardCount,
    learnedWordCount: learnedWords.size,
    stories: Object.values(progress.stories),
    lapsedEntries: listReviewEntries(progress.decks, outlines)
      .filter(({ item }) => item.lapses > 0)
      .sort((left, right) => right.item.lapses - left.item.lapses),
  };
}
