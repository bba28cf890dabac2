import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotMessage } from '@/components/MascotMessage';
import { MicrophoneBanner } from '@/components/MicrophoneBanner';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';

import { PlaybackErrorBanner } from './PlaybackErrorBanner';
import type { GuidedReading } from './useGuidedReading';
import type { PracticeAudio } from './usePracticeAudio';

interface GuidedMessageProps {
  audio: PracticeAudio;
  reading: GuidedReading;
  isPaused: boolean;
}

/** Says whose turn it is in hands-free reading or role-play, or why it has paused. */
export function GuidedMessage({ audio, reading, isPaused }: GuidedMessageProps): ReactNode {
  const { t } = useTranslation();
  const hasPlaybackError = usePlaybackStatus(audio.modelPlayer, (status) => status.hasError);
  if (hasPlaybackError) return <PlaybackErrorBanner source={audio.modelPlayer} />;
  if (isPaused && audio.recorder.isDenied) return <MicrophoneBanner />;
  if (isPaused) {
    return (
      <MascotMessage
        title={t(reading.wasSilent ? 'practice.hints.nothingHeard' : 'practice.handsFree.paused')}
        message={t('practice.handsFree.pausedHelp')}
        pose={reading.wasSilent ? 'puzzled' : 'idle'}
      />
    );
  }
  return (
    <MascotMessage
      title={t(`practice.handsFree.phases.${reading.phase}`)}
      pose={reading.phase === 'record' ? 'listening' : 'idle'}
      canSpeak={false}
    />
  );
}
