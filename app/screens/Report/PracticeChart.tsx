import { format, parseISO } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, useTheme } from '@/design-system';
import type { ProgressReport } from '@/domain/progress/report';
import { useDateLocale } from '@/hooks/useLanguage';

export const WEEK_DAY_COUNT = 7;

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 8;
/** The scale never ends below this, so that one minute does not look like a full day. */
const MIN_SCALE_MINUTES = 10;

/** Any practice counts as at least one minute. */
function convertToMinutes(durationMs: number): number {
  return durationMs > 0 ? Math.max(1, Math.round(durationMs / millisecondsInMinute)) : 0;
}

interface PracticeChartProps {
  title: string;
  /** Oldest first, ending today. */
  days: ProgressReport['days'];
}

export function PracticeChart({ title, days }: PracticeChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useDateLocale();
  const bars = days.map((day) => ({
    date: parseISO(day.localDate),
    minutes: convertToMinutes(day.durationMs),
  }));
  const totalMinutes = bars.reduce((total, { minutes }) => total + minutes, 0);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...bars.map(({ minutes }) => minutes));
  const isWeek = days.length === WEEK_DAY_COUNT;
  const formatDay = (date: Date) => format(date, t('me.dayFormat'), { locale });

  return (
    <>
      <View style={styles.spread}>
        <Text variant="heading">{title}</Text>
        <Text variant="row">{t('me.chart.minutes', { count: totalMinutes })}</Text>
      </View>
      {totalMinutes === 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('me.chart.empty')}
        </Text>
      )}
      <View style={[styles.bars, { gap: isWeek ? spacing.sm : 2 }]}>
        {bars.map(({ date, minutes }, index) => {
          const isToday = index === bars.length - 1;
          const activeColor = isToday ? colors.recordingAccent : colors.accent;
          return (
            <View
              key={index}
              accessible
              role="img"
              aria-label={`${formatDay(date)}: ${t('me.chart.minutes', { count: minutes })}`}
              style={styles.column}
            >
              {isWeek && minutes > 0 && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  maxFontSizeMultiplier={1.2}
                >
                  {minutes}
                </Text>
              )}
              <View
                style={{
                  height:
                    MIN_BAR_HEIGHT + (minutes / scaleMinutes) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
                  borderRadius: isWeek ? 10 : spacing.xs,
                  backgroundColor: minutes > 0 ? activeColor : colors.control,
                }}
              />
              {isWeek && (
                <Text
                  variant={isToday ? 'label' : 'secondary'}
                  color={isToday ? 'textPrimary' : 'textSecondary'}
                  align="center"
                >
                  {format(date, 'EEEEEE', { locale })}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      {!isWeek && bars[0] && (
        <View style={styles.spread}>
          <Text variant="secondary" color="textSecondary">
            {formatDay(bars[0].date)}
          </Text>
          <Text variant="label">{t('me.chart.today')}</Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: spacing.xs },
});
