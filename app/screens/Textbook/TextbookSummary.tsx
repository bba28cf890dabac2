import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Textbook } from '@/api/generated';
import { COVER_ASPECT_RATIO, TextbookCover } from '@/components/TextbookCover';
import { Badge, ListSkeleton, radii, Skeleton, spacing, Text } from '@/design-system';

const COVER_WIDTH = 102;

/** The cover and edition, by which a parent confirms that this is the child's book. */
export function TextbookSummary({ textbook }: { textbook: Textbook }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <TextbookCover url={textbook.coverUrl} width={COVER_WIDTH} radius={radii.tile} />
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
        <Skeleton
          width={COVER_WIDTH}
          height={COVER_WIDTH / COVER_ASPECT_RATIO}
          radius={radii.tile}
        />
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
  details: { flex: 1, gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
