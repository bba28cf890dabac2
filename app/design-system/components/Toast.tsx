import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { durations, radii, spacing } from '../primitives/scale';
import { createStylesHook } from '../theme';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

const useToast = create<{ message: string } | null>(() => null);

/** Shows a short message at the top of the screen. An open sheet covers it. */
export function showToast(message: string): void {
  useToast.setState({ message }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState(null, true), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => () => useToast.setState(null, true), []);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(durations.reveal)}
      exiting={FadeOut}
      style={[styles.toast, { top: top + spacing.sm }]}
    >
      <Text variant="row" color="onToolbar" align="center" role="alert">
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.toolbarBackground,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
}));
