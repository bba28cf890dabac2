import { useState } from 'react';

import type { Clip } from '@/api/generated';
import cueSound from '@/assets/sounds/cue.wav';
import { alignRecording } from '@/domain/alignment';
import { findAudibleRange, hasFinishedSpeaking } from '@/domain/endOfSpeech';
import type { PlaybackSource } from '@/domain/playback';
import type { RecordingSegment } from '@/domain/recording';
import type { TimeRange } from '@/domain/wordTiming';
import { createRecording } from '@/hooks/useRecordings';
import { useWordHighlight } from '@/hooks/useWordHighlight';
import { useServices } from '@/services';
import { playClip } from '@/services/audio/playClip';
import { addRecording } from '@/stores/recordings';

import type { PracticeAudio } from './usePracticeAudio';

interface Activity {
  phase: 'listen' | 'record' | 'playBack';
  source?: PlaybackSource;
  timings?: readonly TimeRange[];
}

export interface Attempt {
  recordingId: string;
  segment: RecordingSegment;
}

/** The steps of hands-free reading and role-play. A step that does not complete returns false or null. */
export function useGuidedReading({
  modelPlayer,
  recordingPlayer,
  recorder,
  resolveMediaUri,
}: PracticeAudio) {
  const { recordingFiles } = useServices();
  const [activity, setActivity] = useState<Activity>({ phase: 'listen' });
  const [wasSilent, setWasSilent] = useState(false);
  const highlight = useWordHighlight(activity.source ?? null, activity.timings);

  async function playModel(clip: Clip, rate: number, signal: AbortSignal): Promise<boolean> {
    setWasSilent(false);
    setActivity({ phase: 'listen', source: modelPlayer, timings: clip.timings });
    return (
      (await playClip(modelPlayer, { source: resolveMediaUri(clip.url), rate }, signal)) ===
      'finished'
    );
  }

  /** Plays the cue, records until the child has finished, and keeps the recording under `targetId`. */
  async function recordTurn(
    targetId: string,
    clip: Clip,
    signal: AbortSignal,
  ): Promise<Attempt | null> {
    setWasSilent(false);
    setActivity({ phase: 'record' });
    if ((await playClip(recordingPlayer, { source: cueSound }, signal)) === 'interrupted')
      return null;

    signal.addEventListener('abort', recorder.stop);
    const outcome = await recorder.record((levelsDb) =>
      hasFinishedSpeaking(levelsDb, clip.timings),
    );
    signal.removeEventListener('abort', recorder.stop);
    if (outcome.type !== 'recorded') return null;

    const { segment, wasInterrupted } = outcome;
    if (!findAudibleRange(segment.levelsDb)) {
      recordingFiles.delete(segment.fileName);
      setWasSilent(!wasInterrupted && !signal.aborted);
      return null;
    }
    const recording = createRecording([segment]);
    void addRecording(targetId, recording, recordingFiles);
    return wasInterrupted || signal.aborted ? null : { recordingId: recording.id, segment };
  }

  /** Plays `segment` without the silence around it. */
  async function playBack(
    segment: RecordingSegment,
    clip: Clip,
    signal: AbortSignal,
  ): Promise<boolean> {
    const source = recordingFiles.getUri(segment.fileName);
    // A purged file is skipped.
    if (source === null) return true;
    setActivity({
      phase: 'playBack',
      source: recordingPlayer,
      timings: alignRecording(clip, segment),
    });
    const request = { source, ...findAudibleRange(segment.levelsDb) };
    return (await playClip(recordingPlayer, request, signal)) !== 'interrupted';
  }

  return { phase: activity.phase, highlight, wasSilent, playModel, recordTurn, playBack };
}

export type GuidedReading = ReturnType<typeof useGuidedReading>;
