import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, Skeleton, spacing } from '@/design-system';

/** The loading state of a practice screen: its card, its options and its toolbar. */
export function PracticeSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={200} style={styles.card} />
      <Skeleton height={sizes.touchTarget} />
      <Skeleton height={sizes.listRow} radius={radii.full} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, gap: spacing.lg },
  card: { flexGrow: 1 },
});
