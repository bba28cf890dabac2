import { createFakeAudioServices } from '../../../../testing/fakes/audio';
import { PLAYBACK_MODE, RECORDING_MODE } from '../audioModes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function recordFor(durationMs: number, services = createFakeAudioServices()) {
  const outcome = services.recorder.record(() => undefined);
  await jest.advanceTimersByTimeAsync(durationMs);
  return { ...services, outcome, native: services.nativeAudio.recorders.at(-1)! };
}

describe('a recording', () => {
  it('has a file name, the duration before the stop and one level per 50 ms', async () => {
    const { recorder, outcome, nativeAudio } = await recordFor(0);
    nativeAudio.speechRanges = [[100, 200]];
    await jest.advanceTimersByTimeAsync(250);
    recorder.stop();
    expect(await outcome).toEqual({
      type: 'recorded',
      wasInterrupted: false,
      segment: {
        fileName: 'recording-1.m4a',
        durationMs: 250,
        levelsDb: [-60, -60, -20, -20, -60],
      },
    });
  });

  it('keeps one level per 50 ms when the JS thread misses polls', async () => {
    const { recorder, outcome } = await recordFor(100);
    jest.setSystemTime(Date.now() + 400);
    recorder.stop();
    expect(await outcome).toMatchObject({ segment: { levelsDb: { length: 10 } } });
  });

  it('stops by itself after 60 s', async () => {
    const { outcome } = await recordFor(61_000);
    expect(await outcome).toMatchObject({
      wasInterrupted: false,
      segment: { durationMs: expect.closeTo(60_000, -3) },
    });
  });

  it('fails when Android reports no file', async () => {
    const { recorder, outcome, native } = await recordFor(100);
    native.shouldFailOnStop = true;
    recorder.stop();
    expect(await outcome).toEqual({ type: 'failed' });
  });

  it('fails when the native recorder never reports its end', async () => {
    const { recorder, outcome, native } = await recordFor(100);
    jest.spyOn(native, 'stop').mockResolvedValue();
    recorder.stop();
    await jest.advanceTimersByTimeAsync(3000);
    expect([await outcome, native.isReleased]).toEqual([{ type: 'failed' }, true]);
  });
});

describe('the audio session', () => {
  it('is in the recording mode before the recorder is prepared', async () => {
    const services = createFakeAudioServices();
    const { nativeAudio } = services;
    const prepareRecorder = nativeAudio.prepareRecorder.bind(nativeAudio);
    let modeAtPrepare;
    nativeAudio.prepareRecorder = () => {
      modeAtPrepare = nativeAudio.modes.at(-1);
      return prepareRecorder();
    };
    await recordFor(0, services);
    expect(modeAtPrepare).toBe(RECORDING_MODE);
  });

  it('returns to the loudspeaker with the recording mode off', async () => {
    const { recorder, outcome, nativeAudio } = await recordFor(100);
    recorder.stop();
    await outcome;
    expect(nativeAudio.modes.at(-1)).toBe(PLAYBACK_MODE);
  });

  it('has no recorder until the tap', () => {
    expect(createFakeAudioServices().nativeAudio.recorders).toEqual([]);
  });
});

describe('an interruption keeps the recording and releases the microphone', () => {
  const expected = { type: 'recorded', wasInterrupted: true, segment: { durationMs: 1000 } };

  it('when the app goes to the background', async () => {
    const { outcome, native, nativeAudio } = await recordFor(1000);
    nativeAudio.enterBackground();
    expect(await outcome).toMatchObject(expected);
    expect(native.isReleased).toBe(true);
  });

  it('when a call pauses the iOS recorder', async () => {
    const { outcome, native } = await recordFor(1000);
    native.isRecording = false;
    await jest.advanceTimersByTimeAsync(50);
    expect(await outcome).toMatchObject(expected);
    expect(native.isReleased).toBe(true);
  });

  it('when a player starts', async () => {
    const { outcome, native, createAudioPlayer } = await recordFor(1000);
    const player = createAudioPlayer();
    player.load('a.m4a');
    player.play();
    expect(await outcome).toMatchObject(expected);
    expect(native.isReleased).toBe(true);
  });
});

describe('concurrent use', () => {
  it('starts one recorder on a double tap', async () => {
    const services = createFakeAudioServices();
    void services.recorder.record(() => undefined);
    const { outcome } = await recordFor(100, services);
    expect(await outcome).toEqual({ type: 'cancelled' });
    expect(services.nativeAudio.recorders).toHaveLength(1);
  });

  it('never opens the microphone when stopped before the start', async () => {
    const { recorder, nativeAudio } = createFakeAudioServices();
    const outcome = recorder.record(() => undefined);
    recorder.stop();
    expect([await outcome, nativeAudio.recorders]).toEqual([{ type: 'cancelled' }, []]);
  });

  it('alternates recording and playback ten times with one active at a time', async () => {
    const services = createFakeAudioServices();
    const { nativeAudio } = services;
    const player = services.createAudioPlayer();
    const countActive = () => [
      nativeAudio.recorders.filter(({ isReleased }) => !isReleased).length,
      nativeAudio.players.filter(({ playing }) => playing).length,
    ];
    player.load('a.m4a');
    for (let round = 0; round < 10; round += 1) {
      await recordFor(60, services);
      expect(countActive()).toEqual([1, 0]);
      services.recorder.stop();
      player.play();
      await jest.advanceTimersByTimeAsync(0);
      expect(countActive()).toEqual([0, 1]);
    }
    expect(nativeAudio.modes.at(-1)).toBe(PLAYBACK_MODE);
  });
});

describe('permission', () => {
  it('is requested on the first recording', async () => {
    const services = createFakeAudioServices();
    services.nativeAudio.permission = 'undetermined';
    const { native } = await recordFor(0, services);
    expect(native.isRecording).toBe(true);
  });

  describe('that Android reports as denied but would prompt for', () => {
    function createServices() {
      const services = createFakeAudioServices();
      jest
        .spyOn(services.nativeAudio, 'getRecordingPermission')
        .mockResolvedValue({ granted: false, status: 'denied', canAskAgain: true });
      return services;
    }

    it('is not denied before the prompt, as after "Only this time"', async () => {
      expect(await createServices().recorder.isPermissionDenied()).toBe(false);
    });

    it('is denied once the prompt is refused', async () => {
      const { recorder } = await recordFor(0, createServices());
      expect(await recorder.isPermissionDenied()).toBe(true);
    });
  });

  it('when denied leaves the audio session alone', async () => {
    const services = createFakeAudioServices();
    services.nativeAudio.permission = 'denied';
    const { outcome } = await recordFor(0, services);
    expect([await outcome, services.nativeAudio.modes]).toEqual([{ type: 'denied' }, []]);
  });
});
