import { useEffect, useMemo, useState } from 'react';

import type { Clip } from '@/api/generated';
import { alignRecording } from '@/domain/alignment';
import {
  type ComparisonStep,
  planSentenceComparison,
  planWordComparison,
  type Track,
} from '@/domain/comparison';
import { waitForDuration } from '@/domain/delay';
import { getSentenceStarts, type UnitSentence } from '@/domain/practiceUnits';
import type { RecordingSegment } from '@/domain/recording';
import { snapToWord } from '@/domain/wordTiming';
import { useAbortableTask } from '@/hooks/useAbortableTask';
import {
  createWordHighlight,
  useWordHighlight,
  type WordHighlight,
} from '@/hooks/useWordHighlight';
import { useServices } from '@/services';
import { playClip } from '@/services/audio/playClip';

import type { PracticeAudio } from '../usePracticeAudio';

const STEP_GAP_MS = 250;
/** A clause such as "Hi!" is compared together with the rest of a text this short. */
const MAX_UNSPLIT_WORD_COUNT = 8;

interface ComparisonInput {
  audio: PracticeAudio;
  clip: Clip;
  rate: number;
  sentences: readonly UnitSentence[];
  segment: RecordingSegment;
}

/** Plays the model and the child's recording, alone or in turn, with one shared highlight. */
export function useComparison({ audio, clip, rate, sentences, segment }: ComparisonInput) {
  const { recordingFiles } = useServices();
  const task = useAbortableTask();
  const [activeTrack, setActiveTrack] = useState<Track>('recording');
  const [fixedHighlight, setFixedHighlight] = useState<WordHighlight | null>(null);
  const [hasHeardRecording, setHasHeardRecording] = useState(false);

  const recordingUri = useMemo(
    () => recordingFiles.getUri(segment.fileName),
    [recordingFiles, segment],
  );
  const timings = useMemo(
    () => ({
      model: clip.timings,
      recording: alignRecording(clip, segment, getSentenceStarts(sentences)),
    }),
    [clip, segment, sentences],
  );
  const players = { model: audio.modelPlayer, recording: audio.recordingPlayer };
  const playbackHighlight = useWordHighlight(players[activeTrack], timings[activeTrack]);

  useEffect(() => {
    const player = audio.recordingPlayer;
    if (recordingUri) player.load(recordingUri);
    return () => player.pause();
  }, [audio.recordingPlayer, recordingUri]);

  function activate(track: Track) {
    setActiveTrack(track);
    if (track === 'recording') setHasHeardRecording(true);
  }

  function playTrack(track: Track, startMs?: number) {
    task.abort();
    setFixedHighlight(null);
    if (track === 'recording' && !recordingUri) return;
    activate(track);
    if (startMs !== undefined) players[track].seekTo(snapToWord(timings[track], startMs));
    players[track].play();
  }

  function playSteps(steps: ComparisonStep[], wordIndex?: number) {
    if (!recordingUri) return;
    const requests = {
      model: { source: audio.resolveMediaUri(clip.url), rate },
      recording: { source: recordingUri },
    };
    task.start(async (signal) => {
      // The margins reach into neighbouring words, which must not light up.
      setFixedHighlight(wordIndex === undefined ? null : createWordHighlight(wordIndex));
      for (const { track, ...range } of steps) {
        activate(track);
        const outcome = await playClip(players[track], { ...requests[track], ...range }, signal);
        if (outcome !== 'finished') break;
        players[track].seekTo(0);
        await waitForDuration(STEP_GAP_MS, signal);
        if (signal.aborted) return;
      }
      if (!signal.aborted) setFixedHighlight(null);
    });
  }

  return {
    players,
    highlight: fixedHighlight ?? playbackHighlight,
    hasHeardRecording,
    isPurged: recordingUri === null,
    stop: task.abort,
    playFrom: playTrack,
    toggle: (track: Track) =>
      players[track].getStatus().isPlaying ? players[track].pause() : playTrack(track),
    compareWord: (wordIndex: number) =>
      playSteps(planWordComparison(timings, wordIndex), wordIndex),
    compareAll() {
      const isSplit = clip.timings.length > MAX_UNSPLIT_WORD_COUNT;
      playSteps(planSentenceComparison(timings, isSplit ? getSentenceStarts(sentences) : [0]));
    },
  };
}
