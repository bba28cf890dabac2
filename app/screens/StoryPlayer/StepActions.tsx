import arrowCounterclockwise from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import bookOpen from '@iconify-icons/fluent/book-open-24-filled';
import chat from '@iconify-icons/fluent/chat-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import headset from '@iconify-icons/fluent/headset-24-filled';
import library from '@iconify-icons/fluent/library-24-filled';
import mic from '@iconify-icons/fluent/mic-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import star from '@iconify-icons/fluent/star-24-filled';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Story } from '@/api/generated';
import { Button, spacing } from '@/design-system';
import { getStoryStep, STORY_STEPS } from '@/domain/stories/steps';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { VideoPlayer } from '@/services/video';

import { useIsShortScreen } from '../Practice/useIsShortScreen';
import { OptionButton } from './OptionButton';

const STEP_ICONS = {
  watch: play,
  readAlong: mic,
  follow: play,
  fluency: bookOpen,
  retell: chat,
  recite: star,
};

interface StepActionsProps {
  story: Story;
  player: VideoPlayer;
  stepNumber: number;
  isPlayable: boolean;
  onStartVideo: () => void;
  onAdvance: () => void;
}

/** The step's own action and "Next step", which takes over the accent once the action is done. */
export function StepActions({
  story,
  player,
  stepNumber,
  isPlayable,
  onStartVideo,
  onAdvance,
}: StepActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isShortScreen = useIsShortScreen();
  const [completedStepNumber, setCompletedStepNumber] = useState<number | null>(null);
  const step = getStoryStep(stepNumber);
  const isVideoStep = step === 'watch' || step === 'follow';
  const isWatching = usePlaybackStatus(player, ({ isPlaying }) => isVideoStep && isPlaying);
  const isCompleted = completedStepNumber === stepNumber;
  const isLastStep = stepNumber === STORY_STEPS.length;

  useEffect(() => {
    if (!isVideoStep) return;
    return player.subscribe(({ didFinish }) => {
      if (didFinish) setCompletedStepNumber(stepNumber);
    });
  }, [player, isVideoStep, stepNumber]);

  function startStep(): void {
    if (isVideoStep) {
      if (step === 'follow') player.setRate(1);
      onStartVideo();
      player.seekTo(0);
      player.play();
      return;
    }
    setCompletedStepNumber(stepNumber);
    if (step === 'retell' || step === 'recite') {
      navigation.navigate('StoryRecording', { storyId: story.id, step });
    } else {
      const unit = step === 'readAlong' ? 'sentence' : 'scene';
      navigation.navigate('StoryPractice', { storyId: story.id, unit });
    }
  }

  function startHandsFree(): void {
    setCompletedStepNumber(stepNumber);
    navigation.navigate('StoryPractice', {
      storyId: story.id,
      unit: 'sentence',
      isHandsFree: true,
    });
  }

  const openBook = () => navigation.popTo('StoryBook', { bookId: story.bookId });

  const hasHandsFree = step === 'readAlong';
  // A small screen has no width for the icons beside a third button.
  const hasIcons = !(hasHandsFree && isShortScreen);
  const action = isWatching
    ? { label: t('stories.steps.restart'), icon: arrowCounterclockwise }
    : { label: t(`stories.steps.${step}.action`), icon: STEP_ICONS[step] };
  const nextIcon = isLastStep ? library : checkmark;

  return (
    <View style={styles.row}>
      {hasHandsFree && (
        <OptionButton
          label={t('practice.activities.handsFree')}
          icon={headset}
          onPress={startHandsFree}
          style={styles.handsFree}
        />
      )}
      <Button
        label={action.label}
        icon={hasIcons ? action.icon : undefined}
        variant={isCompleted || isWatching ? 'neutral' : 'primary'}
        isDisabled={isVideoStep && !isPlayable}
        onPress={startStep}
        style={styles.button}
      />
      <Button
        label={t(isLastStep ? 'stories.steps.moreStories' : 'stories.steps.next')}
        icon={hasIcons ? nextIcon : undefined}
        variant={isCompleted ? 'primary' : 'neutral'}
        onPress={isLastStep ? openBook : onAdvance}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  handsFree: { minWidth: 76, paddingVertical: spacing.xs },
  button: { flex: 1.8, paddingHorizontal: spacing.xs },
});
