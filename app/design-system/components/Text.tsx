import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getTextStyle, type TextVariant } from '../primitives/typography';
import type { ColorRole } from '../semantic/roles';
import { useTheme } from '../theme';

export const MAX_FONT_SCALE = 1.5;

const CHINESE_CHARACTER = /[\u4e00-\u9fff]/;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const hasChinese = Children.toArray(props.children).some(
    (child) => typeof child === 'string' && CHINESE_CHARACTER.test(child),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Both keep a last line from holding a single word or character.
      lineBreakStrategyIOS="push-out"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      style={[getTextStyle(variant, hasChinese), { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
