import arrowSwap from '@iconify-icons/fluent/arrow-swap-24-filled';
import mic from '@iconify-icons/fluent/mic-24-filled';
import speakerOff from '@iconify-icons/fluent/speaker-off-24-filled';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Clip, Token } from '@/api/generated';
import { ChildAvatar } from '@/components/ChildAvatar';
import { Banner, Button, Card, createStylesHook, Icon, spacing, Text } from '@/design-system';
import { chooseHint, isRetryHint } from '@/domain/hints';
import { isLongText, type PracticeUnit } from '@/domain/practiceUnits';
import type { MarkResult } from '@/domain/progress/records';
import type { RecordingSegment } from '@/domain/recording';
import { convertLevelsToPeaks } from '@/domain/waveform';
import { useActiveChild } from '@/hooks/useActiveChild';

import { ButtonRow } from '../ButtonRow';
import { MarkButtons } from '../MarkButtons';
import { PlaybackErrorBanner } from '../PlaybackErrorBanner';
import { VOICE_IMAGES } from '../PlaybackOptions';
import { PracticeFrame, type PracticeFrameProps } from '../PracticeFrame';
import { PracticeSteps } from '../PracticeSteps';
import { ReadingText } from '../ReadingText';
import { useIsShortScreen } from '../useIsShortScreen';
import type { PracticeAudio } from '../usePracticeAudio';
import type { PracticeOptions } from '../usePracticeOptions';
import { HintMessage } from './HintMessage';
import { TrackRow } from './TrackRow';
import { useComparison } from './useComparison';

const AVATAR_SIZE = 24;
/** From this height the text keeps its full size beside both waveforms. */
const TALL_SCREEN_HEIGHT = 900;

interface CompareViewProps {
  frame: PracticeFrameProps;
  unit: PracticeUnit;
  clip: Clip;
  audio: PracticeAudio;
  options: PracticeOptions;
  segment: RecordingSegment;
  previousSegment: RecordingSegment | undefined;
  /** Null for an earlier recording that has its mark already. */
  onMark: ((result: MarkResult) => void) | null;
  onBack: () => void;
  onRecord: () => void;
  onSpell: (token: Token) => void;
}

/** The Compare and Check steps of one recording. */
export function CompareView({
  frame,
  unit,
  clip,
  audio,
  options,
  segment,
  previousSegment,
  onMark,
  onBack,
  onRecord,
  onSpell,
}: CompareViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const child = useActiveChild();
  const { height } = useWindowDimensions();
  const isTallScreen = height >= TALL_SCREEN_HEIGHT;
  const isShortScreen = useIsShortScreen();
  const cardStyle = isShortScreen && styles.compactCard;
  const comparison = useComparison({
    audio,
    clip,
    segment,
    rate: options.rate,
    sentences: unit.sentences,
  });
  const recordingPeaks = useMemo(() => convertLevelsToPeaks(segment.levelsDb), [segment]);

  const hint = chooseHint(clip, segment, previousSegment);
  const shouldRetry = isRetryHint(hint);
  // Only a tall screen shows the end of the page without a scroll.
  const isHintFirst = shouldRetry || !isTallScreen;
  const hasTranslation =
    options.isTranslationShown && unit.translation && !isLongText(unit.sentences);

  return (
    <PracticeFrame {...frame} footer={<MarkButtons onMark={onMark} onBack={onBack} />}>
      <View style={[styles.content, isShortScreen && styles.compactContent]}>
        <PracticeSteps step={comparison.hasHeardRecording ? 'check' : 'compare'} />
        {isHintFirst && <HintMessage hint={hint} />}
        <PlaybackErrorBanner source={audio.modelPlayer} />
        {comparison.isPurged && (
          <Banner icon={speakerOff} message={t('practice.recordingPurged')} />
        )}
        <Card style={[styles.textCard, cardStyle]}>
          <ReadingText
            sentences={unit.sentences}
            highlight={comparison.highlight}
            maxHeight={height * (isTallScreen ? 0.24 : 0.17)}
            isCompact={!isTallScreen}
            onWordPress={(_token, wordIndex) => comparison.compareWord(wordIndex)}
            onWordLongPress={(token) => {
              comparison.stop();
              onSpell(token);
            }}
          />
          {hasTranslation && !isShortScreen && (
            <Text color="textSecondary" align="center" numberOfLines={2}>
              {unit.translation}
            </Text>
          )}
          {clip.timings.length > 1 && !isShortScreen && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('practice.compare.tapWord')}
            </Text>
          )}
        </Card>
        <Card style={cardStyle}>
          <TrackRow
            track="model"
            name={t('practice.compare.teacher')}
            avatar={<Icon source={VOICE_IMAGES[options.voice]} size={AVATAR_SIZE} />}
            peaks={clip.peaks}
            durationMs={clip.durationMs}
            source={comparison.players.model}
            onToggle={() => comparison.toggle('model')}
            onSeek={(positionMs) => comparison.playFrom('model', positionMs)}
          />
          {!isShortScreen && <View style={styles.divider} />}
          <TrackRow
            track="recording"
            name={child?.nickname ?? t('practice.compare.me')}
            avatar={child && <ChildAvatar avatar={child.avatar} size={AVATAR_SIZE} />}
            peaks={recordingPeaks}
            durationMs={segment.durationMs}
            source={comparison.players.recording}
            onToggle={() => comparison.toggle('recording')}
            onSeek={(positionMs) => comparison.playFrom('recording', positionMs)}
          />
          <ButtonRow>
            <Button
              label={t('practice.compare.hearBoth')}
              icon={arrowSwap}
              variant="neutral"
              isCompact
              onPress={comparison.compareAll}
            />
            <Button
              label={t('practice.compare.recordAgain')}
              icon={mic}
              variant={shouldRetry ? 'primary' : 'neutral'}
              isCompact
              onPress={onRecord}
            />
          </ButtonRow>
        </Card>
        {!isHintFirst && <HintMessage hint={hint} />}
      </View>
    </PracticeFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexGrow: 1, gap: spacing.lg },
  compactContent: { gap: spacing.sm },
  textCard: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    justifyContent: 'center',
    gap: spacing.xs,
  },
  compactCard: { padding: spacing.sm, gap: spacing.xs },
  divider: { height: 1, backgroundColor: colors.control },
}));
