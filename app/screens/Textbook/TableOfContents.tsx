import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/generated';
import { Card, EmptyState, spacing, Text } from '@/design-system';
import { useTextbookProgress } from '@/hooks/useTextbookProgress';

import { LessonRow } from './LessonRow';
import { formatUnitLabel, groupByUnit } from './units';

interface TableOfContentsProps {
  lessons: Lesson[];
  isCurrentTextbook: boolean;
}

export function TableOfContents({ lessons, isCurrentTextbook }: TableOfContentsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { getStage, nextLessonId } = useTextbookProgress(lessons);

  if (lessons.length === 0) return <EmptyState title={t('lessons.textbook.emptyTitle')} />;
  return groupByUnit(lessons).map((unit) => (
    <View key={unit.firstLesson.id} style={styles.unit}>
      <View>
        <Text variant="overline" color="textSecondary">
          {formatUnitLabel(unit.firstLesson, i18n.language)}
        </Text>
        <Text variant="heading" role="heading">
          {unit.firstLesson.unitTitle}
        </Text>
      </View>
      <Card isFlush>
        {unit.lessons.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            stage={getStage(lesson)}
            isNext={isCurrentTextbook && lesson.id === nextLessonId}
          />
        ))}
      </Card>
    </View>
  ));
}

const styles = StyleSheet.create({ unit: { gap: spacing.sm, marginTop: spacing.xs } });
