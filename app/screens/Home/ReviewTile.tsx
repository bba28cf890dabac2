import alarmClock from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HomeTile } from '@/components/HomeTile';
import { Skeleton, spacing } from '@/design-system';
import { estimateReviewMinutes } from '@/domain/progress/reviewList';
import { useDueDayFormatter } from '@/hooks/useDueDayFormatter';
import { useReviewSchedule } from '@/hooks/useProgress';
import { useProgressRestore } from '@/hooks/useProgressSync';
import { useStartReview } from '@/hooks/useStartReview';

export function ReviewTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDueDay = useDueDayFormatter();
  const startReview = useStartReview();
  const { days, dueEntries } = useReviewSchedule();
  const { isRestored, error } = useProgressRestore();
  const [nextDay] = days;

  if (!nextDay && !isRestored && !error) return <Skeleton height={124} style={styles.skeleton} />;
  if (dueEntries.length > 0) {
    return (
      <HomeTile
        tint="blue"
        emoji={alarmClock}
        title={t('lessons.home.reviewDue', { count: dueEntries.length })}
        subtitle={t('review.minutes', { count: estimateReviewMinutes(dueEntries.length) })}
        onPress={() => startReview(dueEntries)}
      />
    );
  }
  return (
    <HomeTile
      tint="blue"
      emoji={nextDay ? glowingStar : alarmClock}
      title={t(nextDay ? 'lessons.home.reviewDone' : 'lessons.home.reviewEmpty')}
      subtitle={
        nextDay
          ? t('review.nextReview', { day: formatDueDay(nextDay.daysUntilDue) })
          : t('lessons.home.reviewEmptyHint')
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1, padding: spacing.lg } });
