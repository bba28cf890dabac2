import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import puzzlePiece from '@iconify-icons/fluent-emoji-flat/puzzle-piece';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { Button, durations, Icon, Mascot, Sheet, spacing, Text, useTheme } from '@/design-system';
import { getDeckKey } from '@/domain/progress/deck';
import type { LessonProgress } from '@/domain/progress/records';
import { playHaptic } from '@/hooks/haptics';
import { dismissStageChange } from '@/stores/progress/actions';
import { useProgressStore } from '@/stores/progress/store';

import { StageStepper } from './LessonStages';

const stageEmoji = { review: partyPopper, consolidate: puzzlePiece, mastered: trophy };

/** The x, y and rotation of each piece, in a 320 by 150 view box. */
const CONFETTI = [
  [14, 66, 20],
  [38, 22, -35],
  [52, 104, 60],
  [70, 56, -15],
  [96, 10, 45],
  [24, 128, -50],
  [206, 8, -40],
  [232, 40, 25],
  [262, 14, 70],
  [280, 66, -20],
  [300, 30, 40],
  [294, 118, 65],
] as const;

function Confetti(): ReactNode {
  const { colors } = useTheme();
  const fills = [colors.accent, colors.success, colors.danger, colors.recordingAccent];
  return (
    <Svg viewBox="0 0 320 150" style={StyleSheet.absoluteFill} aria-hidden>
      {CONFETTI.map(([x, y, rotation], index) => (
        <Rect
          key={index}
          width={13}
          height={6}
          rx={3}
          fill={fills[index % fills.length]}
          transform={`translate(${x} ${y}) rotate(${rotation})`}
        />
      ))}
    </Svg>
  );
}

function CelebrationSheet({ deck, stage }: LessonProgress): ReactNode {
  const { t } = useTranslation();
  const mascotSize = Math.min(150, useWindowDimensions().height * 0.2);
  const title = useProgressStore(({ outlines }) => outlines[getDeckKey(deck)]?.title ?? '');
  const [isOpen, setIsOpen] = useState(true);
  const close = () => setIsOpen(false);
  useEffect(() => playHaptic('success'), []);

  if (stage === 'notStarted' || stage === 'preview') return null;
  return (
    <Sheet isOpen={isOpen} onClose={close} onHidden={dismissStageChange}>
      <View style={styles.illustration}>
        <Confetti />
        <Mascot pose="cheer" size={mascotSize} />
        <Animated.View entering={ZoomIn.delay(durations.sheetEnter).springify()}>
          <Icon source={stageEmoji[stage]} size={mascotSize / 2} />
        </Animated.View>
      </View>
      <View style={styles.text}>
        <Text variant="pageTitle" role="heading" align="center">
          {t(`lessons.celebration.${stage}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`lessons.celebration.${stage}.message`, { title })}
        </Text>
      </View>
      <StageStepper stage={stage} />
      <Button label={t('lessons.celebration.dismiss')} onPress={close} />
    </Sheet>
  );
}

/** Celebrates each pending stage change in turn, while the enclosing screen is focused. */
export function StageCelebration(): ReactNode {
  const isFocused = useIsFocused();
  const stageChange = useProgressStore(({ stageChanges }) => stageChanges[0]);
  if (!isFocused || !stageChange) return null;
  return <CelebrationSheet key={getDeckKey(stageChange.deck)} {...stageChange} />;
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  text: { gap: spacing.xs },
});
