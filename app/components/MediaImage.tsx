import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { durations } from '@/design-system';
import { useMediaResolver } from '@/hooks/useMediaResolver';

interface MediaImageProps extends Pick<ImageProps, 'contentFit' | 'style'> {
  /** A media URL as the API sends it. */
  url: string;
  /** The width and height of a square image. */
  size?: number;
}

/** A decorative image from the server, read from the device when it has been downloaded. */
export function MediaImage({
  url,
  size,
  contentFit = 'contain',
  style,
}: MediaImageProps): ReactNode {
  const resolveMediaUri = useMediaResolver();
  return (
    <Image
      source={resolveMediaUri(url)}
      recyclingKey={url}
      contentFit={contentFit}
      transition={durations.press}
      accessible={false}
      style={[size !== undefined && { width: size, height: size }, style]}
    />
  );
}
