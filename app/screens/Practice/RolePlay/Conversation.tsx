import arrowCounterclockwise from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import people from '@iconify-icons/fluent/people-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FollowingScrollView } from '@/components/FollowingScrollView';
import { MascotMessage } from '@/components/MascotMessage';
import { spacing } from '@/design-system';
import type { Dialogue } from '@/domain/activities';
import type { RecordingSegment } from '@/domain/recording';

import { GuidedMessage } from '../GuidedMessage';
import { PauseButton } from '../PauseButton';
import { PracticeFrame } from '../PracticeFrame';
import { RecorderToolbar, Toolbar, ToolbarButton, ToolbarMainButton } from '../Toolbar';
import { useGuidedReading } from '../useGuidedReading';
import type { PracticeAudio } from '../usePracticeAudio';
import type { PracticeOptions } from '../usePracticeOptions';
import { useSequence } from '../useSequence';
import { VisibilityButton } from '../VisibilityButton';
import { DialogueLine } from './DialogueLine';

interface ConversationProps {
  title: string;
  dialogue: Dialogue;
  speakerName: string;
  audio: PracticeAudio;
  options: PracticeOptions;
  onChangeRole: () => void;
  onClose: () => void;
}

/** Runs through the dialogue twice: first recording the child's lines, then playing all of it. */
export function Conversation({
  title,
  dialogue: { lines },
  speakerName,
  audio,
  options,
  onChangeRole,
  onClose,
}: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const reading = useGuidedReading(audio);
  /** By card id. */
  const [segments, setSegments] = useState<Record<string, RecordingSegment | undefined>>({});
  const { recorder } = audio;

  async function runStep(index: number, signal: AbortSignal) {
    const line = lines[index % lines.length]!;
    const clip = line.audio?.[options.voice];
    if (!clip) return true;
    if (line.speaker?.name !== speakerName) return reading.playModel(clip, options.rate, signal);
    if (index >= lines.length) return reading.playBack(segments[line.id]!, clip, signal);
    const attempt = await reading.recordTurn(line.id, clip, signal);
    if (attempt) setSegments((current) => ({ ...current, [line.id]: attempt.segment }));
    return attempt !== null;
  }
  const sequence = useSequence(2 * lines.length, runStep, { status: 'running', index: 0 });
  const isFinished = sequence.status === 'finished';
  const isPlayback = sequence.index >= lines.length;
  const lineIndex = sequence.index % lines.length;

  function renderMessage() {
    if (isFinished) {
      return (
        <MascotMessage
          title={t('practice.completion.title')}
          message={t('practice.rolePlay.finishedHelp')}
          pose="cheer"
        />
      );
    }
    if (isPlayback && sequence.status === 'running') {
      return (
        <MascotMessage title={t('practice.rolePlay.playback')} pose="cheer" canSpeak={false} />
      );
    }
    return (
      <GuidedMessage audio={audio} reading={reading} isPaused={sequence.status === 'paused'} />
    );
  }

  const toolbar = (
    <Toolbar>
      <ToolbarButton
        label={t('practice.rolePlay.changeRole')}
        icon={people}
        onPress={onChangeRole}
      />
      {isFinished ? (
        <>
          <ToolbarButton
            label={t('practice.rolePlay.restart')}
            icon={arrowCounterclockwise}
            onPress={() => sequence.start(0)}
          />
          <ToolbarMainButton
            label={t('practice.rolePlay.playAll')}
            icon={play}
            onPress={() => sequence.start(lines.length)}
          />
        </>
      ) : (
        <>
          <VisibilityButton options={options} hasPrompt={false} />
          <PauseButton sequence={sequence} />
        </>
      )}
    </Toolbar>
  );

  return (
    <PracticeFrame
      title={title}
      subtitle={t('practice.rolePlay.role', { name: speakerName })}
      progress={{ value: lineIndex + 1, total: lines.length }}
      onClose={onClose}
      isScrollable={false}
      footer={recorder.state === 'recording' ? <RecorderToolbar recorder={recorder} /> : toolbar}
    >
      <View style={styles.message}>{renderMessage()}</View>
      <FollowingScrollView contentStyle={styles.lines}>
        {lines.map((line, index) => {
          const isOwn = line.speaker?.name === speakerName;
          return (
            <DialogueLine
              key={line.id}
              line={line}
              isOwn={isOwn}
              isMasked={isOwn && !isPlayback && options.visibility !== 'full'}
              highlight={index === lineIndex && !isFinished ? reading.highlight : null}
            />
          );
        })}
      </FollowingScrollView>
    </PracticeFrame>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.lg, paddingBottom: spacing.sm },
  lines: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
