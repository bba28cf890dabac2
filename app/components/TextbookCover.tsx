import type { ReactNode } from 'react';

import { radii, useTheme } from '@/design-system';

import { MediaImage } from './MediaImage';

export const COVER_ASPECT_RATIO = 3 / 4;

interface TextbookCoverProps {
  url: string;
  width: number;
  radius?: number;
}

export function TextbookCover({ url, width, radius = radii.small }: TextbookCoverProps): ReactNode {
  const backgroundColor = useTheme().colors.control;
  const height = width / COVER_ASPECT_RATIO;
  return (
    <MediaImage
      url={url}
      contentFit="cover"
      style={{ width, height, borderRadius: radius, backgroundColor }}
    />
  );
}
