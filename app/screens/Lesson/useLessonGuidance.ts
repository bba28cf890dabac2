import { useTranslation } from 'react-i18next';

import { getDeckKey } from '@/domain/progress/deck';
import { groupByDueDay, getDueEntries, type ReviewEntry } from '@/domain/progress/reviewList';
import { getRemainingCards } from '@/domain/progress/stages';
import { useTodayStart } from '@/hooks/useClock';
import { useDueDayFormatter } from '@/hooks/useDueDayFormatter';
import { useDeckProgress, useReviewSchedule } from '@/hooks/useProgress';
import type { Deck } from '@/stores/decks';

interface LessonGuidance {
  /** What is left to do in the current stage. */
  hint: string;
  actionLabel: string;
  /** Set when the main action reviews these cards instead of practising the lesson. */
  dueEntries?: ReviewEntry[];
}

export function useLessonGuidance({ ref, cardSet: { cards } }: Deck): LessonGuidance {
  const { t } = useTranslation();
  const formatDueDay = useDueDayFormatter();
  const todayStart = useTodayStart();
  const { entries } = useReviewSchedule();
  const deckProgress = useDeckProgress(ref);
  const { stage } = deckProgress.lesson;
  const count = getRemainingCards(deckProgress, stage, cards).length;

  switch (stage) {
    case 'notStarted':
    case 'preview':
      return count === cards.length
        ? { hint: t('lessons.lesson.hint.start'), actionLabel: t('lessons.lesson.start') }
        : { hint: t('lessons.lesson.hint.preview', { count }), actionLabel: t('common.continue') };
    case 'review': {
      const deckEntries = entries.filter(({ item }) => getDeckKey(item.deck) === getDeckKey(ref));
      const days = groupByDueDay(deckEntries, todayStart);
      const dueEntries = getDueEntries(days);
      if (dueEntries.length > 0) {
        const hint = t('lessons.lesson.hint.reviewDue', { count: dueEntries.length });
        return { hint, actionLabel: t('lessons.lesson.reviewNow'), dueEntries };
      }
      const day = formatDueDay(days[0]?.daysUntilDue ?? 1);
      return {
        hint: t('lessons.lesson.hint.reviewLater', { day }),
        actionLabel: t('lessons.lesson.readAgain'),
      };
    }
    case 'consolidate':
      return {
        hint: t('lessons.lesson.hint.consolidate', { count }),
        actionLabel: t('lessons.lesson.reciteNow'),
      };
    case 'mastered':
      return {
        hint: t('lessons.lesson.hint.mastered'),
        actionLabel: t('lessons.lesson.readAgain'),
      };
  }
}
