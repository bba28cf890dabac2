import type { AudioMode } from 'expo-audio';

// setAudioModeAsync replaces the mode instead of merging it, so both modes list every field.
export const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  // Android requests audio focus, and so pauses for a call, only when not mixing.
  interruptionMode: 'doNotMix',
  // The recording mode switches Bluetooth headsets to telephone quality.
  allowsRecording: false,
  allowsBackgroundRecording: false,
  // When false, expo-audio resumes players on foreground. Players pause themselves instead.
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
};

export const RECORDING_MODE: AudioMode = { ...PLAYBACK_MODE, allowsRecording: true };
