import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Narration } from '@/api/generated';
import type { PlaybackStatus } from '@/domain/playback';
import { getResumePosition } from '@/domain/stories/timeline';
import { mapToSameWord } from '@/domain/wordTiming';
import { useMediaResolver } from '@/hooks/useMediaResolver';
import { useProgressActions, useStoryProgress } from '@/hooks/useProgress';
import { useServices } from '@/services';
import type { VideoPlayer } from '@/services/video';

const SAVE_INTERVAL_MS = 5000;

function isMidSentence({ sentenceSpans }: Narration, status: PlaybackStatus): boolean {
  const { isPlaying, positionMs } = status;
  return (
    isPlaying &&
    sentenceSpans.some(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs)
  );
}

/**
 * Returns a player that has `narration` loaded: its video, or its audio until the video has been
 * rendered. It resumes where the child stopped, saves the position, and pauses off screen.
 */
export function useStoryPlayback(
  storyId: string,
  narration: Narration | null,
  shouldAutoplay: boolean,
): VideoPlayer {
  const { createVideoPlayer, audioFocus } = useServices();
  const [player] = useState(() => createVideoPlayer(audioFocus));
  const lastPositionMs = useStoryProgress(storyId)?.lastPositionMs ?? 0;
  const url = narration && (narration.videoUrl ?? narration.audioUrl);
  const resolveMediaUri = useMediaResolver();
  const uri = url && resolveMediaUri(url);
  const loadedNarrationRef = useRef<Narration | null>(null);
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        player.pause();
      };
    }, [player]),
  );

  const loadSource = useEffectEvent(() => {
    if (!narration || !uri || uri === player.getUri()) return;
    const previous = loadedNarrationRef.current;
    const status = player.getStatus();
    const isSameVoice = previous?.audioUrl === narration.audioUrl;
    // The video replaces the audio between two sentences, where the switch is inaudible.
    if (isSameVoice && isMidSentence(narration, status)) return;

    loadedNarrationRef.current = narration;
    if (previous === null) {
      player.load(uri, getResumePosition(narration.sentenceSpans, lastPositionMs));
    } else if (status.positionMs >= (previous.timings.at(-1)?.endMs ?? 0)) {
      player.load(uri, 0);
    } else if (isSameVoice || status.positionMs === 0) {
      player.load(uri, status.positionMs);
    } else {
      player.load(uri, mapToSameWord(previous.timings, narration.timings, status.positionMs));
    }
    if (previous === null ? shouldAutoplay && isFocusedRef.current : status.isPlaying)
      player.play();
  });

  useEffect(() => {
    loadSource();
    return player.subscribe(() => loadSource());
  }, [player, uri]);

  useEffect(
    () => () => {
      loadedNarrationRef.current = null;
      player.unload();
    },
    [player],
  );
  useSavedPosition(storyId, player);
  return player;
}

function useSavedPosition(storyId: string, player: VideoPlayer): void {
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
