import speakerOff from '@iconify-icons/fluent/speaker-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import type { PlaybackSource } from '@/domain/playback';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Shown for as long as `source` has failed to load its clip. */
export function PlaybackErrorBanner({ source }: { source: PlaybackSource }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasError = usePlaybackStatus(source, (status) => status.hasError);
  if (!hasError) return null;
  return (
    <Banner
      icon={speakerOff}
      message={t(isOnline ? 'practice.playbackFailed' : 'common.offline')}
    />
  );
}
