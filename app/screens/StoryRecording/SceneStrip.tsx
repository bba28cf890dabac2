import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StoryScene } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { createStylesHook, Icon, radii, spacing, useTheme } from '@/design-system';

import { useIsShortScreen } from '../Practice/useIsShortScreen';

const MAX_COLUMN_COUNT = 4;

interface SceneStripProps {
  scenes: StoryScene[];
  currentIndex: number | null;
  recordedCount: number;
}

/** A storyboard of all scenes, which shows the child what is done and what comes next. */
export function SceneStrip({ scenes, currentIndex, recordedCount }: SceneStripProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // Two rows fill the space of a tall screen.
  const columnCount = useIsShortScreen()
    ? MAX_COLUMN_COUNT
    : Math.min(Math.max(Math.ceil(scenes.length / 2), 2), MAX_COLUMN_COUNT);
  const width = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View aria-hidden style={styles.strip}>
      {scenes.map(({ imageUrl }, index) => (
        <View
          key={index}
          style={[styles.frame, { width }, index === currentIndex && styles.currentFrame]}
        >
          <MediaImage url={imageUrl} contentFit="cover" style={styles.image} />
          {index < recordedCount && (
            <View style={styles.badge}>
              <Icon source={checkmark} size={14} color={colors.onSuccess} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  frame: {
    padding: 2,
    borderWidth: 3,
    borderRadius: radii.tile,
    borderColor: 'transparent',
  },
  currentFrame: { borderColor: colors.accent },
  image: { aspectRatio: 16 / 9, borderRadius: 11, backgroundColor: colors.surface },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
}));
