import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { Story, Token, Word } from '@/api/generated';
import { DownloadButton } from '@/components/DownloadButton';
import { SpellSheet } from '@/components/SpellSheet';
import { Page } from '@/design-system';
import { getStoryStep, isTextHidden } from '@/domain/stories/steps';
import { findSentenceIndex, listStoryLines } from '@/domain/stories/timeline';
import { playHaptic } from '@/hooks/haptics';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import { useLanguage } from '@/hooks/useLanguage';
import { useProgressActions, useStoryProgress } from '@/hooks/useProgress';
import { useWordHighlight } from '@/hooks/useWordHighlight';
import { updateSettings, useSettingsStore } from '@/stores/settings';
import { createStorySource } from '@/stores/stories';

import { useActiveTime } from '../Practice/useActiveTime';
import { useIsShortScreen } from '../Practice/useIsShortScreen';
import { PlayerControls } from './PlayerControls';
import { PlayerOptions, SLOW_RATE } from './PlayerOptions';
import { Scrubber } from './Scrubber';
import { StepActions } from './StepActions';
import { StepCard } from './StepCard';
import { StoryStage } from './StoryStage';
import { Subtitles } from './Subtitles';
import { TranscriptSheet } from './TranscriptSheet';
import { useStoryPlayback } from './useStoryPlayback';

export function StoryPlayer({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const isChinese = useLanguage() === 'zh';
  const scrollRef = useRef<ScrollView>(null);
  const { voice, speed, isTranslationShown } = useSettingsStore();
  const { setStoryStep, addPracticeTime } = useProgressActions();
  const reachedStepNumber = useStoryProgress(story.id)?.step ?? 1;
  const [selectedStepNumber, setSelectedStepNumber] = useState<number | null>(null);
  const [isSubtitlesOn, setIsSubtitlesOn] = useState(true);
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  const [spelledWord, setSpelledWord] = useState<Word | null>(null);

  const stepNumber = selectedStepNumber ?? reachedStepNumber;
  const step = getStoryStep(stepNumber);
  const isTextLocked = isTextHidden(step);
  const areSubtitlesShown = isSubtitlesOn && !isTextLocked;

  const narration = story.narrations[voice];
  const player = useStoryPlayback(story.id, narration, step === 'watch');
  const highlight = useWordHighlight(player, narration?.timings);
  const lines = useMemo(() => listStoryLines(story.scenes), [story.scenes]);
  const hasPlaybackError = usePlaybackStatus(player, ({ hasError }) => hasError);
  const lineIndex = usePlaybackStatus(player, ({ positionMs }) =>
    findSentenceIndex(narration?.sentenceSpans ?? [], positionMs),
  );
  const activitySources = useMemo(() => [player], [player]);
  useActiveTime(addPracticeTime, activitySources);
  useEffect(() => player.setRate(speed === 'slow' ? SLOW_RATE : 1), [player, speed]);

  function selectStep(nextStepNumber: number): void {
    player.pause();
    setSelectedStepNumber(nextStepNumber);
  }

  function advanceStep(): void {
    playHaptic('success');
    setStoryStep(story.id, stepNumber + 1);
    selectStep(stepNumber + 1);
    // On a short screen the new step's instruction is below the fold.
    scrollRef.current?.scrollToEnd();
  }

  function scrollToVideo(): void {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function showVideoWithSubtitles(): void {
    setIsSubtitlesOn(true);
    scrollToVideo();
  }

  function spellWord(token: Token): void {
    player.pause();
    setSpelledWord(story.words.find(({ id }) => id === token.wordId) ?? null);
  }

  function getSubtitleMessage(): string | null {
    if (hasPlaybackError) return t('stories.player.playbackFailed');
    if (isTextLocked) return t('stories.player.subtitlesLocked');
    return isSubtitlesOn ? null : t('stories.player.subtitlesOff');
  }

  const textProps = { lines, lineIndex, highlight, isTranslationShown, onWordPress: spellWord };
  const scrubber = <Scrubber player={player} durationMs={narration?.durationMs ?? 0} />;
  const spellSheet = <SpellSheet word={spelledWord} onClose={() => setSpelledWord(null)} />;

  return (
    <Page
      title={story.title}
      subtitle={isChinese ? story.translation : undefined}
      onBack={navigation.goBack}
      actions={<DownloadButton source={createStorySource(story)} />}
      scrollRef={scrollRef}
      footer={
        <StepActions
          story={story}
          player={player}
          stepNumber={stepNumber}
          isPlayable={narration !== null}
          onStartVideo={showVideoWithSubtitles}
          onAdvance={advanceStep}
        />
      }
    >
      <StoryStage
        player={player}
        videoUrl={narration?.videoUrl ?? null}
        scenes={story.scenes}
        sceneIndex={lines[lineIndex]?.sceneIndex ?? 0}
        isPreparing={narration === null}
      />
      <Subtitles {...textProps} message={getSubtitleMessage()} />
      {!isShortScreen && scrubber}
      <PlayerControls
        player={player}
        narration={narration}
        onPlay={scrollToVideo}
        subtitles={{
          isOn: areSubtitlesShown,
          isDisabled: isTextLocked,
          onChange: setIsSubtitlesOn,
        }}
        translation={{
          isOn: isTranslationShown && areSubtitlesShown,
          isDisabled: !areSubtitlesShown,
          onChange: (isOn) => updateSettings({ isTranslationShown: isOn }),
        }}
      />
      {isShortScreen && scrubber}
      <StepCard
        stepNumber={stepNumber}
        reachedStepNumber={reachedStepNumber}
        onSelect={selectStep}
      />
      <PlayerOptions
        story={story}
        player={player}
        isTranscriptDisabled={isTextLocked}
        onOpenTranscript={() => setIsTranscriptOpen(true)}
      />
      <TranscriptSheet
        {...textProps}
        isOpen={isTranscriptOpen}
        onClose={() => setIsTranscriptOpen(false)}
        source={story.source}
        player={player}
        narration={narration}
      >
        {isTranscriptOpen && spellSheet}
      </TranscriptSheet>
      {!isTranscriptOpen && spellSheet}
    </Page>
  );
}
