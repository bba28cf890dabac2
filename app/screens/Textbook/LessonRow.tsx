import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Lesson } from '@/api/generated';
import { StageBadge } from '@/components/LessonStages';
import { MediaImage } from '@/components/MediaImage';
import { spacing, Text, Tile, Touchable } from '@/design-system';
import type { LessonStage } from '@/domain/progress/records';

/** Below this window width, divided by the font scale, the badge goes under the titles. */
const MIN_INLINE_BADGE_WIDTH = 340;

interface LessonRowProps {
  lesson: Lesson;
  stage: LessonStage;
  isNext: boolean;
}

export function LessonRow({ lesson, stage, isNext }: LessonRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isBadgeInline = width / fontScale >= MIN_INLINE_BADGE_WIDTH;
  const { id, title, translation, imageUrl } = lesson;
  const badge = <StageBadge stage={stage} />;

  return (
    <Touchable
      onPress={() => navigation.navigate('Lesson', { deck: { kind: 'lesson', id } })}
      style={styles.row}
    >
      <Tile tint={isNext ? 'yellow' : undefined}>
        <MediaImage url={imageUrl} size={36} />
      </Tile>
      <View style={styles.text}>
        <Text variant="row">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {isNext ? `${t('lessons.textbook.upNext')} · ${translation}` : translation}
        </Text>
        {!isBadgeInline && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {isBadgeInline && badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  stackedBadge: { alignSelf: 'flex-start', marginTop: 2 },
});
