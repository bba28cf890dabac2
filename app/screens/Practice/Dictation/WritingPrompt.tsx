import ear from '@iconify-icons/fluent-emoji-flat/ear-light';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import writingHand from '@iconify-icons/fluent-emoji-flat/writing-hand-light';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Card, Icon, spacing, Text, useTheme } from '@/design-system';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const IMAGES = { listen: ear, write: writingHand, paused: hourglass };
const RADIUS = 46;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface WritingPromptProps {
  phase: 'listen' | 'write' | 'paused';
  writingDurationMs: number;
}

/** Shows whether to listen or to write, inside a ring that counts down the writing time. */
export function WritingPrompt({ phase, writingDurationMs }: WritingPromptProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = Math.min(useWindowDimensions().height * 0.28, 240);
  const elapsedFraction = useSharedValue(0);

  useEffect(() => {
    // The ring conveys the remaining time, so it also runs under reduced motion.
    const config = {
      duration: writingDurationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    elapsedFraction.set(phase === 'write' ? withTiming(1, config) : 0);
  }, [phase, writingDurationMs, elapsedFraction]);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: -elapsedFraction.get() * CIRCUMFERENCE,
  }));

  return (
    <Card style={styles.card}>
      <View style={[styles.ring, { width: size, height: size }]}>
        <View style={styles.track}>
          <Svg width={size} height={size} viewBox="0 0 100 100">
            <Circle
              cx={50}
              cy={50}
              r={RADIUS}
              fill={colors.surfaceNested}
              stroke={colors.control}
              strokeWidth={6}
            />
            <AnimatedCircle
              cx={50}
              cy={50}
              r={RADIUS}
              fill="none"
              stroke={phase === 'write' ? colors.accent : colors.control}
              strokeWidth={6}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={ringProps}
            />
          </Svg>
        </View>
        <View>
          <Icon source={IMAGES[phase]} size={size * 0.46} />
        </View>
      </View>
      <Text variant="pageTitle" align="center" aria-live="polite">
        {t(`practice.dictation.${phase}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  ring: { alignItems: 'center', justifyContent: 'center' },
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
