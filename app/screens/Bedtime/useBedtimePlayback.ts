import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isOfflineError } from '@/api/errors';
import { getRemainingMinuteCount, hasExpired } from '@/domain/stories/sleepTimer';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import { useClockValue } from '@/hooks/useClock';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import { getAdjacentStory, StoryLockedError, type BedtimeSession } from '@/stores/bedtime/session';

/** The session's messages and play button, shared by the Bedtime screen and the mini player. */
export function useBedtimePlayback(session: BedtimeSession) {
  const { store, player } = session;
  const { t } = useTranslation();
  const { openPaywall } = useSubscriptionGate();
  const state = useStore(store);
  const isLocked = state.error instanceof StoryLockedError;
  const isPlaying = usePlaybackStatus(player, (status) => status.isPlaying);
  const hasPlaybackError = usePlaybackStatus(player, (status) => status.hasError);
  const nextStory = getAdjacentStory(state, 1);

  const timerMessage = useClockValue((now) => {
    if (state.timer === null) return t('stories.bedtime.noTimer');
    if (hasExpired(state.timer, now)) return t('stories.bedtime.timerEnded');
    return t('stories.bedtime.stopsIn', { count: getRemainingMinuteCount(state.timer, now) });
  });

  function getProblemMessage(): string | null {
    if (state.isPreparing) return t('stories.player.preparing');
    if (isLocked) return t('stories.bedtime.locked');
    if (isOfflineError(state.error)) return t('common.offline');
    return state.error !== null || hasPlaybackError ? t('stories.bedtime.failed') : null;
  }

  function togglePlayback(): void {
    if (isLocked) openPaywall(() => session.togglePlayback());
    else session.togglePlayback();
  }

  return {
    ...state,
    isPlaying,
    nextStory,
    previousStory: getAdjacentStory(state, -1),
    timerMessage,
    problemMessage: getProblemMessage(),
    togglePlayback,
  };
}
