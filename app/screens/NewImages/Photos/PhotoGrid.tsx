import add from '@iconify-icons/fluent/add-24-filled';
import dismiss from '@iconify-icons/fluent/dismiss-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import {
  createStylesHook,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';

import { LocalPhoto, PAGE_ASPECT_RATIO } from './LocalPhoto';

const MIN_FOUR_COLUMN_WIDTH = 375;

interface PhotoGridProps {
  photos: string[];
  /** How many more photos are being converted. */
  pendingCount: number;
  onOpen: (fileName: string) => void;
  onRemove: (fileName: string) => void;
  onAdd: () => void;
}

export function PhotoGrid({
  photos,
  pendingCount,
  onOpen,
  onRemove,
  onAdd,
}: PhotoGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const columnCount = useWindowDimensions().width >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];

  return (
    <View style={styles.grid}>
      {photos.map((fileName, index) => (
        <View key={fileName} style={cellStyle}>
          <Touchable
            aria-label={t('imageSets.pageNumber', { number: index + 1 })}
            onPress={() => onOpen(fileName)}
          >
            <LocalPhoto fileName={fileName} style={styles.tile} />
            <View style={[styles.dot, styles.number]}>
              <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
                {index + 1}
              </Text>
            </View>
          </Touchable>
          <Touchable
            aria-label={t('imageSets.photos.removePage', { number: index + 1 })}
            onPress={() => onRemove(fileName)}
            style={styles.remove}
          >
            <View style={styles.dot}>
              <Icon source={dismiss} size={12} color={colors.onToolbar} />
            </View>
          </Touchable>
        </View>
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View key={index} style={cellStyle}>
          <View style={[styles.tile, styles.pending]}>
            <ActivityIndicator
              aria-label={t('imageSets.photos.preparing')}
              color={colors.textSecondary}
            />
          </View>
        </View>
      ))}
      <View style={cellStyle}>
        <Touchable
          aria-label={t('imageSets.photos.add')}
          onPress={onAdd}
          style={[styles.tile, styles.add]}
        >
          <Icon source={add} size={26} color={colors.textSecondary} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    aspectRatio: PAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small + 4,
  },
  pending: { backgroundColor: colors.control },
  add: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.waveformInactive },
  dot: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.toolbarBackground,
  },
  number: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    backgroundColor: colors.accent,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
}));
