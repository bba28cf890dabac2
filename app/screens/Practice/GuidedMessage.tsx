import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotMessage } from '@/components/MascotMessage';

import type { GuidedReading } from './useGuidedReading';

/** Says whose turn it is in hands-free reading or role-play, or why it has paused. */
export function GuidedMessage({
  reading,
  isPaused,
}: {
  reading: GuidedReading;
  isPaused: boolean;
}): ReactNode {
  const { t } = useTranslation();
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
