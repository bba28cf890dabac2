import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomInset } from '../insets';
import { useControlLabels } from '../labels';
import { durations, radii, sizes, spacing } from '../primitives/scale';
import { SurfaceContext } from '../surface';
import { createStylesHook } from '../theme';
import { Text } from './Text';

const CLOSE_DRAG_DISTANCE = 80;

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user asks to close: a tap outside, a drag down or Android's back button. */
  onClose: () => void;
  /** Called once the sheet has left the screen. iOS cannot present another modal before then. */
  onHidden?: () => void;
  title?: string;
}

export function Sheet({ onHidden, ...props }: PropsWithChildren<SheetProps>): ReactNode {
  const [phase, setPhase] = useState<'presented' | 'dismissing' | 'hidden'>('hidden');
  if (props.isOpen && phase !== 'presented') setPhase('presented');

  function finishHiding(): void {
    setPhase('hidden');
    onHidden?.();
  }

  // iOS dismisses a modal asynchronously, together with anything presented in the meantime, and
  // then calls `onDismiss`. Android never calls it.
  const dismissModal = useEffectEvent(() =>
    Platform.OS === 'ios' ? setPhase('dismissing') : finishHiding(),
  );
  const isExiting = phase === 'presented' && !props.isOpen;
  useEffect(() => {
    if (!isExiting) return;
    const timer = setTimeout(() => dismissModal(), durations.sheetExit);
    return () => clearTimeout(timer);
  }, [isExiting]);

  if (phase === 'hidden') return null;
  return (
    <Modal
      visible={phase === 'presented'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
      onDismiss={phase === 'dismissing' ? finishHiding : undefined}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  children,
}: PropsWithChildren<Omit<SheetProps, 'onHidden'>>): ReactNode {
  const styles = useStyles();
  const labels = useControlLabels();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(
      isOpen
        ? withTiming(0, { duration: durations.sheetEnter, easing: Easing.out(Easing.cubic) })
        : withTiming(height, { duration: durations.sheetExit }),
    );
  }, [isOpen, height, offset]);

  const drag = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, { duration: durations.sheetExit }));
      if (event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return (
    <GestureHandlerRootView>
      <Animated.View style={[styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="button"
          aria-label={labels.close}
          onPress={onClose}
          style={[styles.fill, { minHeight: top + sizes.touchTarget }]}
        />
        <Animated.View style={[styles.panel, panelStyle]}>
          <GestureDetector gesture={drag}>
            <View style={styles.header}>
              <View style={styles.handle} />
              {title ? (
                <Text variant="section" role="heading" align="center">
                  {title}
                </Text>
              ) : null}
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xs }]}
          >
            <SurfaceContext value="background">{children}</SurfaceContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
  },
  header: { alignItems: 'center', gap: spacing.lg, padding: spacing.md },
  handle: { width: 40, height: 5, borderRadius: radii.full, backgroundColor: colors.control },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
}));
