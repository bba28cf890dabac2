import books from '@iconify-icons/fluent-emoji-flat/books';
import calendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import letters from '@iconify-icons/fluent-emoji-flat/input-latin-letters';
import microphone from '@iconify-icons/fluent-emoji-flat/microphone';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, spacing, Text, type IconSource } from '@/design-system';
import type { ProgressReport } from '@/domain/progress/report';

const statistics = {
  masteredLessons: { image: trophy, getValue: (report) => report.lessonCountByStage.mastered },
  checkedCards: { image: microphone, getValue: (report) => report.checkedCardCount },
  stories: { image: books, getValue: (report) => report.stories.length },
  streak: { image: fire, getValue: (report) => report.streakDays },
  words: { image: letters, getValue: (report) => report.learnedWordCount },
  activeDays: {
    image: calendar,
    getValue: (report) => report.days.filter(({ durationMs }) => durationMs > 0).length,
  },
} satisfies Record<string, { image: IconSource; getValue: (report: ProgressReport) => number }>;

interface StatisticsProps {
  report: ProgressReport;
  names: (keyof typeof statistics)[];
}

export function Statistics({ report, names }: StatisticsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {names.map((name) => {
        const value = statistics[name].getValue(report);
        const label = t(`me.statistics.${name}`);
        return (
          <Card key={name} style={styles.card}>
            <View accessible aria-label={`${label}: ${value}`}>
              <Icon source={statistics[name].image} size={28} />
              <Text variant="section" style={styles.value}>
                {value}
              </Text>
              <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, padding: spacing.md, paddingRight: spacing.sm },
  value: { marginTop: spacing.xs },
});
