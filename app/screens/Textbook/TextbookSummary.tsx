import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Textbook } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { Badge, ListSkeleton, radii, Skeleton, spacing, Text, useTheme } from '@/design-system';

const COVER_SIZE = { width: 102, height: 136 };

/** The cover and edition, by which a parent confirms that this is the child's book. */
export function TextbookSummary({ textbook }: { textbook: Textbook }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.control;
  return (
    <View style={styles.row}>
      <MediaImage
        url={textbook.coverUrl}
        contentFit="cover"
        style={[styles.cover, { backgroundColor }]}
      />
      <View style={styles.details}>
        <Text variant="section" role="heading" maxFontSizeMultiplier={1.15}>
          {textbook.title}
        </Text>
        <View style={styles.badges}>
          <Badge
            label={t(`browse.volume.${textbook.term}`, { grade: textbook.grade })}
            tint="yellow"
          />
          <Badge
            label={t(`browse.startGrade.${textbook.startGrade}`)}
            tint={textbook.startGrade === 'g1' ? 'green' : 'blue'}
          />
        </View>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
          {t('lessons.textbook.isbn', { isbn: textbook.isbn })}
        </Text>
      </View>
    </View>
  );
}

export function TextbookSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.row}>
        <Skeleton {...COVER_SIZE} radius={radii.tile} />
        <View style={styles.details}>
          <Skeleton width="85%" height={24} />
          <Skeleton width="60%" height={20} />
          <Skeleton width="70%" height={14} />
        </View>
      </View>
      <ListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cover: { ...COVER_SIZE, borderRadius: radii.tile },
  details: { flex: 1, gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
