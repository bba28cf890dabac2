import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './primitives/scale';

/** The height of the controls that float over the bottom of the screen, above its inset. */
export const FloatingBarHeightContext = createContext(0);

/** Returns the distance between bottom controls and the screen edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the padding that lets scrolling content clear the home indicator and the tab bar. */
export function useBottomPadding(): number {
  return useBottomInset() + useContext(FloatingBarHeightContext) + spacing.lg;
}
