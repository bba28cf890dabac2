import { LEVEL_FRAME_MS, MAX_SEGMENT_DURATION_MS, SILENCE_DB } from '@/domain/recording';

import type { AudioFocus } from './audioFocus';
import { PLAYBACK_MODE, RECORDING_MODE } from './audioModes';
import type { NativeAudio, NativeRecorder } from './nativeAudio';
import type { LevelListener, Recorder, RecordingFiles, RecordingOutcome } from './recorder';

/** How long the native recorder may take to report its file after `stop`. */
const STOP_TIMEOUT_MS = 3000;

interface Capture {
  uri: string | null;
  durationMs: number;
  levelsDb: number[];
}

interface Session {
  isStopRequested: boolean;
  wasInterrupted: boolean;
  /** Set while the native recorder is running. */
  stopCapture: (() => void) | null;
}

export class ExpoRecorder implements Recorder {
  private wasPromptRefused = false;
  private session: Session | null = null;
  private completion: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly native: NativeAudio,
    private readonly focus: AudioFocus,
    private readonly files: RecordingFiles,
  ) {}

  async isPermissionDenied() {
    const { status, canAskAgain } = await this.native.getRecordingPermission();
    // Android reports an expired "Only this time" grant as denied, although it prompts again.
    return status === 'denied' && (!canAskAgain || this.wasPromptRefused);
  }

  async record(onLevels: LevelListener): Promise<RecordingOutcome> {
    if (this.session && !this.session.isStopRequested) return { type: 'cancelled' };
    const session: Session = { isStopRequested: false, wasInterrupted: false, stopCapture: null };
    this.session = session;
    const outcome = this.completion
      .then(() => this.runSession(session, onLevels))
      .catch((): RecordingOutcome => ({ type: 'failed' }))
      .finally(() => {
        if (this.session === session) this.session = null;
      });
    this.completion = outcome;
    return outcome;
  }

  stop() {
    if (!this.session || this.session.isStopRequested) return;
    this.session.isStopRequested = true;
    this.session.stopCapture?.();
  }

  private interrupt = async () => {
    if (this.session && !this.session.isStopRequested) this.session.wasInterrupted = true;
    this.stop();
    await this.completion;
  };

  private async runSession(session: Session, onLevels: LevelListener): Promise<RecordingOutcome> {
    if (!(await this.ensurePermission())) return { type: 'denied' };
    if (session.isStopRequested) return { type: 'cancelled' };

    // Subscribed after the permission prompt, which itself makes the app inactive.
    const subscription = this.native.addInactiveListener(this.interrupt);
    let recorder: NativeRecorder | undefined;
    try {
      await this.focus.acquire(this.interrupt);
      await this.native.setAudioMode(RECORDING_MODE);
      // One recorder per segment: iOS starts an idle prepared recorder on foreground.
      recorder = await this.native.prepareRecorder();
      if (session.isStopRequested) return { type: 'cancelled' };

      const { uri, ...measurements } = await this.capture(recorder, session, onLevels);
      if (uri === null) return { type: 'failed' };
      const segment = { fileName: await this.files.save(uri), ...measurements };
      return { type: 'recorded', segment, wasInterrupted: session.wasInterrupted };
    } finally {
      subscription.remove();
      recorder?.release();
      this.focus.release(this.interrupt);
      // A failure here must not discard the segment; each player sets the mode again.
      await this.native.setAudioMode(PLAYBACK_MODE).catch(() => undefined);
    }
  }

  private async ensurePermission(): Promise<boolean> {
    if ((await this.native.getRecordingPermission()).granted) return true;
    const { granted } = await this.native.requestRecordingPermission();
    this.wasPromptRefused = !granted;
    return granted;
  }

  private capture(recorder: NativeRecorder, session: Session, onLevels: LevelListener) {
    return new Promise<Capture>((resolve) => {
      const levelsDb: number[] = [];
      let durationMs = 0;
      let stopTimer: ReturnType<typeof setTimeout> | undefined;

      // The only caller of getStatus(): on Android each call consumes the peak level.
      const measure = () => {
        const { isRecording, durationMillis, metering } = recorder.getStatus();
        if (!isRecording) return false;
        // durationMillis is 0 once the recorder has stopped, so the last value is kept.
        durationMs = Math.min(Math.round(durationMillis), MAX_SEGMENT_DURATION_MS);
        const levelDb = Math.max(Math.round(metering ?? SILENCE_DB), SILENCE_DB);
        while (levelsDb.length < Math.round(durationMs / LEVEL_FRAME_MS)) levelsDb.push(levelDb);
        return true;
      };
      const poll = () => {
        if (measure()) return onLevels(levelsDb);
        // A call pauses the iOS recorder without an event, and would resume it afterwards.
        const isAtLimit = durationMs >= MAX_SEGMENT_DURATION_MS - 10 * LEVEL_FRAME_MS;
        if (durationMs > 0 && !isAtLimit) void this.interrupt();
      };
      const settle = (uri: string | null) => {
        clearInterval(pollTimer);
        clearTimeout(stopTimer);
        subscription.remove();
        session.stopCapture = null;
        resolve({ uri, durationMs, levelsDb });
      };

      recorder.record({ forDuration: MAX_SEGMENT_DURATION_MS / 1000 });
      const subscription = recorder.addListener('recordingStatusUpdate', (event) => {
        if (event.isFinished) settle(event.hasError ? null : event.url);
      });
      const pollTimer = setInterval(poll, LEVEL_FRAME_MS);
      session.stopCapture = () => {
        clearInterval(pollTimer);
        measure();
        stopTimer = setTimeout(() => settle(null), STOP_TIMEOUT_MS);
        recorder.stop().catch(() => settle(null));
      };
      onLevels(levelsDb);
    });
  }
}
