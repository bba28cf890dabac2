import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useTheme, type TintName } from '@/design-system';

const TINTS: TintName[] = ['coral', 'blue', 'green', 'purple', 'yellow'];

/** An alphabet block with the initial of `word` in both cases. The initial selects its tint. */
export function LetterBlock({ word, size }: { word: string; size: number }): ReactNode {
  const initial = /[a-z]/.exec(word.toLowerCase())?.[0] ?? 'a';
  const { fill, text } = useTheme().tints[TINTS[initial.charCodeAt(0) % TINTS.length] ?? 'blue'];
  return (
    <View
      aria-hidden
      style={[
        styles.block,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: fill },
      ]}
    >
      <Text
        variant="heading"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.6, color: text }}
      >
        {initial.toUpperCase() + initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-6deg' }] },
});
