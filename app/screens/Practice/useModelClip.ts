import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import type { Clip } from '@/api/generated';
import { mapToSameWord } from '@/domain/wordTiming';

import type { PracticeAudio } from './usePracticeAudio';

/**
 * Keeps `clip` loaded in the model player, so that Listen starts at once. When the voice changes,
 * playback continues from the same word. Returns the function that plays or pauses.
 */
export function useModelClip(
  { modelPlayer: player, resolveMediaUri }: PracticeAudio,
  clip: Clip,
  rate: number,
  shouldAutoPlay: boolean,
): () => void {
  const loadedClipRef = useRef<Clip | null>(null);

  const loadClip = useEffectEvent(() => {
    const previousClip = loadedClipRef.current;
    const { positionMs, isPlaying } = player.getStatus();
    loadedClipRef.current = clip;
    player.load(resolveMediaUri(clip.url));

    if (!previousClip) {
      // The previous unit may have used the same clip.
      if (player.getStatus().positionMs > 0) player.seekTo(0);
    } else if (positionMs > 0 && positionMs < (previousClip.timings.at(-1)?.endMs ?? 0)) {
      player.seekTo(mapToSameWord(previousClip.timings, clip.timings, positionMs));
    }
    // A clip may finish rendering after the app has gone to the background.
    const canAutoPlay = shouldAutoPlay && AppState.currentState !== 'background';
    if (previousClip ? isPlaying : canAutoPlay) player.play();
  });

  useEffect(() => player.setRate(rate), [player, rate]);
  useEffect(() => loadClip(), [player, clip.url]);
  useEffect(() => () => player.pause(), [player]);

  return function togglePlayback() {
    const { isPlaying, hasError } = player.getStatus();
    if (isPlaying) return player.pause();
    // A clip that failed to stream may have been downloaded since.
    if (hasError) player.load(resolveMediaUri(clip.url));
    player.play();
  };
}
