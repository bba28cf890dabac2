import { isAdvancing, type PlaybackStatus } from '@/domain/playback';

import type { AudioPlayer, AudioSource } from './audioPlayer';

export type PlaybackOutcome = 'finished' | 'interrupted' | 'failed';

export interface ClipRequest {
  source: AudioSource;
  rate?: number;
  startMs?: number;
  /** Stopping before the end of the source uses a JS timer, so it needs the foreground. */
  endMs?: number;
}

/** Plays one clip, and resolves when it ends, is paused by anything, fails or `signal` aborts. */
export function playClip(
  player: AudioPlayer,
  { source, rate = 1, startMs = 0, endMs }: ClipRequest,
  signal?: AbortSignal,
): Promise<PlaybackOutcome> {
  if (signal?.aborted) return Promise.resolve('interrupted');
  player.pause();
  player.load(source);
  player.setRate(rate);
  if (player.getStatus().positionMs !== startMs) player.seekTo(startMs);
  player.play();

  return new Promise((resolve) => {
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    function settle(outcome: PlaybackOutcome) {
      clearTimeout(endTimer);
      unsubscribe();
      signal?.removeEventListener('abort', handleAbort);
      resolve(outcome);
    }
    function handleAbort() {
      settle('interrupted');
      player.pause();
    }
    function handleRangeEnd() {
      settle('finished');
      player.pause();
    }
    function handleStatus(status: PlaybackStatus) {
      clearTimeout(endTimer);
      if (status.hasError) settle('failed');
      else if (status.didFinish) settle('finished');
      else if (!status.isPlaying) settle('interrupted');
      else if (endMs !== undefined && isAdvancing(status)) {
        endTimer = setTimeout(handleRangeEnd, (endMs - status.positionMs) / status.rate);
      }
    }

    const unsubscribe = player.subscribe(handleStatus);
    signal?.addEventListener('abort', handleAbort);
    handleStatus(player.getStatus());
  });
}
