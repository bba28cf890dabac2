import { useEffect, useEffectEvent, useState } from 'react';

import type { LetterClips, VoiceClips, Word } from '@/api/generated';
import { useLetterClipsFetcher } from '@/api/letters';
import { waitForDuration } from '@/domain/delay';
import { getLetterUtterance, splitSpelling } from '@/domain/spelling';
import { useServices } from '@/services';
import { playClip } from '@/services/audio/playClip';
import { keepLetterClips } from '@/stores/letterDownload';
import { useSettingsStore } from '@/stores/settings';

import { useAbortableTask } from './useAbortableTask';
import { useAudioPlayer } from './useAudioPlayer';
import { useMediaResolver } from './useMediaResolver';

const LETTER_POLL_INTERVAL_MS = 700;
const MAX_LETTER_POLL_COUNT = 10;
/** How long a letter is lit when nothing can say its name. */
const SILENT_LETTER_MS = 600;

/** What is being spoken: the whole word, the character at an index, or nothing. */
export type SpellingPosition = 'word' | number | null;

/** Plays `word`, its letter names and the word again, for as long as `isActive` is true. */
export function useSpelling(word: Word, isActive: boolean) {
  const { fileStore, systemSpeech } = useServices();
  const player = useAudioPlayer();
  const task = useAbortableTask();
  const resolveMediaUri = useMediaResolver();
  const fetchLetterClips = useLetterClipsFetcher();
  const voice = useSettingsStore((settings) => settings.voice);
  const [position, setPosition] = useState<SpellingPosition>(null);
  const [isSoundMissing, setIsSoundMissing] = useState(false);

  async function waitForLetterClips(signal: AbortSignal): Promise<LetterClips['letters']> {
    for (let count = 0; count < MAX_LETTER_POLL_COUNT && !signal.aborted; count += 1) {
      const clips = await fetchLetterClips().catch(() => null);
      if (clips?.mediaStatus === 'ready') keepLetterClips(fileStore, clips);
      if (clips?.mediaStatus !== 'pending') return clips?.letters ?? {};
      await waitForDuration(LETTER_POLL_INTERVAL_MS, signal);
    }
    return {};
  }

  async function spell(signal: AbortSignal) {
    signal.addEventListener('abort', systemSpeech.stop);
    const play = async (audio: VoiceClips | null | undefined) =>
      audio ? playClip(player, { source: resolveMediaUri(audio[voice].url) }, signal) : 'failed';
    const speak = async (text: string) =>
      signal.aborted ? 'interrupted' : systemSpeech.speak(text, 'en');

    // Without a system voice the clips are requested now, so that they render during the word.
    let letterClips = (await systemSpeech.hasVoice('en')) ? null : waitForLetterClips(signal);

    async function sayWord() {
      const outcome = await play(word.audio);
      return outcome === 'failed' ? speak(word.text) : outcome;
    }
    async function sayLetter(letter: string) {
      const outcome = letterClips ? 'failed' : await speak(getLetterUtterance(letter));
      if (outcome !== 'failed') return outcome;
      letterClips ??= waitForLetterClips(signal);
      return play((await letterClips)[letter]);
    }

    const wordStep = { position: 'word' as const, say: sayWord };
    const letterSteps = splitSpelling(word.text).flatMap(({ letter }, index) =>
      letter ? { position: index, say: () => sayLetter(letter) } : [],
    );
    setIsSoundMissing(false);
    for (const step of letterSteps.length > 0 ? [wordStep, ...letterSteps, wordStep] : [wordStep]) {
      if (signal.aborted) return;
      setPosition(step.position);
      const outcome = await step.say();
      if (outcome === 'interrupted') break;
      if (outcome === 'failed') {
        setIsSoundMissing(true);
        await waitForDuration(SILENT_LETTER_MS, signal);
      }
    }
    if (!signal.aborted) setPosition(null);
  }

  const startSpelling = useEffectEvent(() => task.start(spell));
  useEffect(() => {
    if (!isActive) return;
    startSpelling();
    return task.abort;
  }, [isActive, word.id, task]);

  return { position, isSoundMissing, restart: () => task.start(spell) };
}
