import play from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Mascot, spacing, Text, useTheme } from '@/design-system';
import {
  estimateReviewMinutes,
  REVIEW_ROUND_SIZE,
  type ReviewDay,
} from '@/domain/progress/reviewList';
import { useDueDayFormatter } from '@/hooks/useDueDayFormatter';
import { useStartReview } from '@/hooks/useStartReview';

/** Today's work, or the next due day when `firstDay` is not today. */
export function ReviewSummary({
  firstDay: { daysUntilDue, entries },
}: {
  firstDay: ReviewDay;
}): ReactNode {
  const { t } = useTranslation();
  const formatDueDay = useDueDayFormatter();
  const startReview = useStartReview();
  const isDue = daysUntilDue === 0;
  const tint = isDue ? 'blue' : 'green';
  const color = useTheme().tints[tint].text;
  const count = entries.length;

  return (
    <Card tint={tint}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="section" style={{ color }}>
            {isDue ? t('review.dueToday', { count }) : t('review.allDone')}
          </Text>
          <Text style={{ color }}>
            {isDue
              ? t('review.minutes', { count: estimateReviewMinutes(count) })
              : t('review.nextReview', { day: formatDueDay(daysUntilDue) })}
          </Text>
        </View>
        <Mascot pose={isDue ? 'idle' : 'cheer'} size={88} />
      </View>
      {isDue && (
        <Button
          label={
            count > REVIEW_ROUND_SIZE
              ? t('review.startRound', { count: REVIEW_ROUND_SIZE })
              : t('review.start')
          }
          icon={play}
          variant="inverse"
          onPress={() => startReview(entries)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
