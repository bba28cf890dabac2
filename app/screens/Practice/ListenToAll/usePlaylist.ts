import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Card } from '@/api/generated';
import { getNextPosition, type PlaylistPosition } from '@/domain/activities';
import { mapToSameWord } from '@/domain/wordTiming';

import type { PracticeAudio } from '../usePracticeAudio';
import type { PracticeOptions } from '../usePracticeOptions';

const START: PlaylistPosition = { index: 0, round: 0 };

interface PlaylistInput {
  /** Shown on the lock screen. */
  title: string;
  cards: readonly Card[];
  roundCount: number;
  audio: PracticeAudio;
  options: PracticeOptions;
}

/**
 * Plays `cards` in order. The next card starts inside the player's status listener, because
 * neither timers nor renders can be relied on while the screen is locked.
 */
export function usePlaylist({
  title,
  cards,
  roundCount,
  audio,
  options: { voice, rate },
}: PlaylistInput) {
  const { modelPlayer: player, resolveMediaUri } = audio;
  const [position, setPosition] = useState(START);
  const loadedRef = useRef({ position: START, voice });

  function load(nextPosition: PlaylistPosition) {
    const card = cards[nextPosition.index];
    if (!card?.audio) return;
    loadedRef.current = { position: nextPosition, voice };
    player.load(resolveMediaUri(card.audio[voice].url));
    if (player.getStatus().positionMs > 0) player.seekTo(0);
    player.setLockScreenMetadata({ title: card.text, artist: title });
  }

  function moveTo(nextPosition: PlaylistPosition, shouldPlay: boolean) {
    setPosition(nextPosition);
    load(nextPosition);
    if (shouldPlay) player.play();
  }

  const start = useEffectEvent(() => {
    load(START);
    player.play();
  });
  const advance = useEffectEvent(() => {
    const nextPosition = getNextPosition(loadedRef.current.position, cards.length, roundCount);
    moveTo(nextPosition ?? START, nextPosition !== null);
  });
  const applyVoice = useEffectEvent(() => {
    const loaded = loadedRef.current;
    const clips = cards[loaded.position.index]?.audio;
    if (!clips || loaded.voice === voice) return;
    const { positionMs, isPlaying } = player.getStatus();
    load(loaded.position);
    if (positionMs > 0) {
      player.seekTo(mapToSameWord(clips[loaded.voice].timings, clips[voice].timings, positionMs));
    }
    if (isPlaying) player.play();
  });

  useEffect(() => player.setRate(rate), [player, rate]);
  useEffect(() => applyVoice(), [voice]);
  useEffect(() => {
    start();
    return player.subscribe(({ didFinish }) => didFinish && advance());
  }, [player]);

  return { ...position, skipTo: (index: number) => moveTo({ ...position, index }, true) };
}
