import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { PlaybackSource, PlaybackStatus } from '@/domain/playback';
import { useServices } from '@/services';
import type { AudioPlayer } from '@/services/audio/audioPlayer';

/** Returns a player that is released when the component unmounts. */
export function useAudioPlayer(): AudioPlayer {
  const { createAudioPlayer } = useServices();
  const player = useMemo(() => createAudioPlayer(), [createAudioPlayer]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

/** Re-renders only when the value that `select` returns changes. */
export function usePlaybackStatus<Value extends boolean | number | string>(
  source: PlaybackSource,
  select: (status: PlaybackStatus) => Value,
): Value {
  return useSyncExternalStore(source.subscribe, () => select(source.getStatus()));
}
