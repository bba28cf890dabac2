import { memo, type ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '../theme';

/**
 * The default export of a module in `@iconify-icons/fluent` (one colour) or
 * `@iconify-icons/fluent-emoji-flat` (its own colours).
 */
export interface IconSource {
  body: string;
  width?: number;
  height?: number;
}

interface IconProps {
  source: IconSource;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({ source, size = 24, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgXml
      xml={`<svg viewBox="0 0 ${source.width} ${source.height}">${source.body}</svg>`}
      width={size}
      height={size}
      color={color ?? colors.textPrimary}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
});
