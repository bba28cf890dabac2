import type { RecordingStartOptions } from 'expo-audio';

import type { NativeRecorder, NativeRecorderStatus } from '@/services/audio/nativeAudio';

/** An expo-audio recorder that follows `Date.now()` and `setTimeout`, so fake timers drive it. */
export class FakeNativeRecorder implements NativeRecorder {
  isRecording = false;
  isReleased = false;
  /** Makes `stop` report an error without a file, as Android does when no audio was written. */
  shouldFailOnStop = false;
  private startedAt = 0;
  private limitTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<(status: NativeRecorderStatus) => void>();

  constructor(
    private readonly uri: string,
    private readonly getLevelDb: (positionMs: number) => number,
  ) {}

  addListener(_event: 'recordingStatusUpdate', listener: (status: NativeRecorderStatus) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  record({ forDuration }: RecordingStartOptions = {}) {
    this.isRecording = true;
    this.startedAt = Date.now();
    if (forDuration) this.limitTimer = setTimeout(() => void this.stop(), forDuration * 1000);
  }

  async stop() {
    clearTimeout(this.limitTimer);
    this.isRecording = false;
    const hasError = this.shouldFailOnStop;
    const status = { isFinished: true, hasError, url: hasError ? null : this.uri };
    await Promise.resolve();
    this.listeners.forEach((listener) => listener(status));
  }

  getStatus() {
    const durationMillis = this.isRecording ? Date.now() - this.startedAt : 0;
    return {
      canRecord: true,
      isRecording: this.isRecording,
      durationMillis,
      metering: this.getLevelDb(durationMillis),
      mediaServicesDidReset: false,
      url: this.uri,
    };
  }

  release() {
    clearTimeout(this.limitTimer);
    this.isRecording = false;
    this.isReleased = true;
  }
}
