import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Narration } from '@/api/generated';
import type { PlaybackStatus } from '@/domain/playback';
import { getResumePosition } from '@/domain/stories/timeline';
import { mapToSameWord } from '@/domain/wordTiming';
import { useMediaResolver } from '@/hooks/useMediaResolver';
import { useStoryProgress } from '@/hooks/useProgress';
import { useServices } from '@/services';
import type { VideoPlayer } from '@/services/video';

import { useSavedPosition } from './useSavedPosition';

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
  const navigation = useNavigation();
  const { createVideoPlayer, audioFocus } = useServices();
  const [player] = useState(() => createVideoPlayer(audioFocus));
  const lastPositionMs = useStoryProgress(storyId)?.lastPositionMs ?? 0;
  const url = narration && (narration.videoUrl ?? narration.audioUrl);
  const resolveMediaUri = useMediaResolver();
  const uri = url && resolveMediaUri(url);
  const loadedNarrationRef = useRef<Narration | null>(null);

  useFocusEffect(
    useCallback(() => {
      // In the background, expo-video on Android pauses no player that is still buffering.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') player.pause();
      });
      return () => {
        subscription.remove();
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
    const isVisible = navigation.isFocused() && AppState.currentState !== 'background';
    if (previous === null ? shouldAutoplay && isVisible : status.isPlaying) player.play();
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
