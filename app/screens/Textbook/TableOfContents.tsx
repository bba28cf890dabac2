import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/generated';
import { StageBadge } from '@/components/LessonStages';
import { MediaImage } from '@/components/MediaImage';
import { Card, EmptyState, ListRow, spacing, Text, Tile } from '@/design-system';
import { useTextbookProgress } from '@/hooks/useTextbookProgress';

import { formatUnitLabel, groupByUnit } from './units';

interface TableOfContentsProps {
  lessons: Lesson[];
  isCurrentTextbook: boolean;
}

export function TableOfContents({ lessons, isCurrentTextbook }: TableOfContentsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getStage, nextLessonId } = useTextbookProgress(lessons);

  function renderLesson(lesson: Lesson): ReactNode {
    const isNext = isCurrentTextbook && lesson.id === nextLessonId;
    return (
      <ListRow
        key={lesson.id}
        title={lesson.title}
        subtitle={
          isNext ? `${t('lessons.textbook.upNext')} · ${lesson.translation}` : lesson.translation
        }
        leading={
          <Tile tint={isNext ? 'yellow' : undefined}>
            <MediaImage url={lesson.imageUrl} size={36} />
          </Tile>
        }
        trailing={<StageBadge stage={getStage(lesson)} />}
        onPress={() => navigation.navigate('Lesson', { deck: { kind: 'lesson', id: lesson.id } })}
      />
    );
  }

  if (lessons.length === 0) return <EmptyState title={t('lessons.textbook.emptyTitle')} />;
  return groupByUnit(lessons).map((unit) => (
    <View key={unit.firstLesson.id} style={styles.unit}>
      <View>
        <Text variant="overline" color="textSecondary">
          {formatUnitLabel(unit.firstLesson)}
        </Text>
        <Text variant="heading" role="heading">
          {unit.firstLesson.unitTitle}
        </Text>
      </View>
      <Card isFlush>{unit.lessons.map(renderLesson)}</Card>
    </View>
  ));
}

const styles = StyleSheet.create({ unit: { gap: spacing.sm, marginTop: spacing.xs } });
