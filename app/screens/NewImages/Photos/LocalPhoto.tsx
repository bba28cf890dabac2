import imageOff from '@iconify-icons/fluent/image-off-24-filled';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, Icon, radii, useTheme } from '@/design-system';
import { useServices } from '@/services';

export const PAGE_ASPECT_RATIO = 3 / 4;

interface LocalPhotoProps {
  fileName: string;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

/** A chosen photo, from the photo store. */
export function LocalPhoto({ fileName, contentFit = 'cover', style }: LocalPhotoProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { photoStore } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['localPhoto', fileName],
    queryFn: () => photoStore.findUri(fileName),
    persister: undefined,
    staleTime: 0,
  });
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={uri}
          contentFit={contentFit}
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && <Icon source={imageOff} color={colors.textSecondary} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.small + 4,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
}));
