import { useMemo } from 'react';

import { useAudioPlayer } from '@/hooks/useAudioPlayer';
import { useMediaResolver } from '@/hooks/useMediaResolver';
import { useRecorder } from '@/hooks/useRecorder';

import { useActiveTime } from './useActiveTime';

/**
 * The players and the recorder of one session. The model has a player of its own, so that its clip
 * stays loaded while recordings are played.
 */
export function usePracticeAudio(onActiveTime: (durationMs: number) => void) {
  const modelPlayer = useAudioPlayer();
  const recordingPlayer = useAudioPlayer();
  const recorder = useRecorder();
  const resolveMediaUri = useMediaResolver();
  const { levels } = recorder;
  useActiveTime(
    onActiveTime,
    useMemo(() => [modelPlayer, recordingPlayer, levels], [modelPlayer, recordingPlayer, levels]),
  );
  return { modelPlayer, recordingPlayer, recorder, resolveMediaUri };
}

export type PracticeAudio = ReturnType<typeof usePracticeAudio>;
