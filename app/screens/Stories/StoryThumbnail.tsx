import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { createStylesHook, radii } from '@/design-system';

/** A scene, cropped a little at the sides. */
export function StoryThumbnail({ url, width }: { url: string | null; width: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width }]}>
      {url !== null && <MediaImage url={url} contentFit="cover" style={styles.image} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.control,
  },
  image: { flex: 1 },
}));
