import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showToast } from '@/design-system';
import { useServices } from '@/services';
import type { RecordingOutcome } from '@/services/audio/recorder';
import { setIsRecording } from '@/stores/unsavedRecordings';

import { playHaptic } from './haptics';

/** The envelope of the recording in progress. A store, because it changes 20 times a second. */
export type LiveLevels = StoreApi<{ levelsDb: readonly number[] }>;

export interface RecorderControls {
  state: 'idle' | 'starting' | 'recording';
  /** True while the microphone permission is denied. Show a `MicrophoneBanner`. */
  isDenied: boolean;
  levels: LiveLevels;
  /** Records one segment, until `shouldStop` returns true at the latest. Reports a failure. */
  record(shouldStop?: (levelsDb: readonly number[]) => boolean): Promise<RecordingOutcome>;
  stop(): void;
}

/** Records for a component, and stops when it unmounts. */
export function useRecorder(): RecorderControls {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const [state, setState] = useState<RecorderControls['state']>('idle');
  const [isDenied, setIsDenied] = useState(false);
  const [levels] = useState<LiveLevels>(() => createStore(() => ({ levelsDb: [] })));
  const activeCountRef = useRef(0);

  useEffect(() => {
    const refreshPermission = () => void recorder.isPermissionDenied().then(setIsDenied);
    refreshPermission();
    // The permission may have been granted in Settings meanwhile.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPermission();
    });
    return () => {
      subscription.remove();
      if (activeCountRef.current > 0) recorder.stop();
    };
  }, [recorder]);

  const record: RecorderControls['record'] = async (shouldStop) => {
    // iOS suppresses haptics once the microphone is open.
    playHaptic('tap');
    activeCountRef.current += 1;
    setState((current) => (current === 'idle' ? 'starting' : current));
    const outcome = await recorder.record((levelsDb) => {
      levels.setState({ levelsDb: [...levelsDb] });
      setState('recording');
      setIsRecording(true);
      if (shouldStop?.(levelsDb)) recorder.stop();
    });
    activeCountRef.current -= 1;
    if (activeCountRef.current === 0) {
      setState('idle');
      setIsRecording(false);
      levels.setState({ levelsDb: [] });
    }
    if (outcome.type !== 'cancelled') setIsDenied(outcome.type === 'denied');
    if (outcome.type === 'recorded') playHaptic('tap');
    if (outcome.type === 'failed') showToast(t('practice.recordingFailed'));
    return outcome;
  };

  return { state, isDenied, levels, record, stop: () => recorder.stop() };
}
