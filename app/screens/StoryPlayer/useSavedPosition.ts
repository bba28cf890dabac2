import { useEffect } from 'react';

import { useProgressActions } from '@/hooks/useProgress';
import type { VideoPlayer } from '@/services/video';

const SAVE_INTERVAL_MS = 5000;

/** Saves the story's position every few seconds of playback, on a pause and at the end. */
export function useSavedPosition(storyId: string, player: VideoPlayer): void {
  const { setStoryPosition } = useProgressActions();
  useEffect(() => {
    let savedMs: number | null = null;
    let wasPlaying = false;
    return player.subscribe(({ isPlaying, positionMs, didFinish }) => {
      const isDue =
        isPlaying && (savedMs === null || Math.abs(positionMs - savedMs) >= SAVE_INTERVAL_MS);
      if (isDue || didFinish || (wasPlaying && !isPlaying)) {
        savedMs = positionMs;
        setStoryPosition(storyId, didFinish ? 0 : positionMs);
      }
      wasPlaying = isPlaying;
    });
  }, [storyId, player, setStoryPosition]);
}
