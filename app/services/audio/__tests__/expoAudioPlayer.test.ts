import { createFakeAudioServices } from '../../../../testing/fakes/audio';
import { PLAYBACK_MODE } from '../audioModes';
import { playClip } from '../playClip';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function createPlayer(services = createFakeAudioServices()) {
  const player = services.createAudioPlayer();
  return { services, player, native: services.nativeAudio.players.at(-1)! };
}

async function startPlayer(services = createFakeAudioServices()) {
  const context = createPlayer(services);
  context.player.load('a.m4a');
  context.player.play();
  await flushPromises();
  return context;
}

describe('the native player', () => {
  it('keeps the session active and reports every 100 ms', () => {
    expect(createPlayer().native.options).toEqual({
      keepAudioSessionActive: true,
      updateInterval: 100,
    });
  });

  it('is removed from the native module on release', () => {
    const { player, native } = createPlayer();
    player.release();
    expect(native).toMatchObject({ isRemoved: true, isReleased: true });
  });

  it('plays in a complete mode: loudspeaker, silent switch ignored, no mixing', async () => {
    const { services } = await startPlayer();
    expect(services.nativeAudio.modes).toEqual([
      {
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
        allowsRecording: false,
        allowsBackgroundRecording: false,
        shouldPlayInBackground: true,
        shouldRouteThroughEarpiece: false,
      },
    ]);
  });

  it('sets the mode again before each start, since a video may have changed it', async () => {
    const { services, player } = await startPlayer();
    player.pause();
    player.play();
    await flushPromises();
    expect(services.nativeAudio.modes).toEqual([PLAYBACK_MODE, PLAYBACK_MODE]);
  });

  it('seeks with zero tolerance', async () => {
    const { player, native } = await startPlayer();
    const seekTo = jest.spyOn(native, 'seekTo');
    player.seekTo(1500);
    expect(seekTo).toHaveBeenCalledWith(1.5, 0, 0);
  });

  it('sets the rate with pitch correction after every replace', async () => {
    const { player, native } = await startPlayer();
    player.setRate(0.75);
    const setPlaybackRate = jest.spyOn(native, 'setPlaybackRate');
    player.load('b.m4a');
    expect(setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
    expect(native.rate).toBe(0.75);
  });

  it('restores the slow rate when iOS resumes at rate 1 after a call', async () => {
    const { player, native } = await startPlayer();
    player.setRate(0.75);
    native.rate = 1;
    native.advanceTo(500);
    expect(native.rate).toBe(0.75);
  });

  it('is paused at the end, so that a seek does not restart it', async () => {
    const { native } = await startPlayer();
    const pause = jest.spyOn(native, 'pause');
    native.finish();
    expect(pause).toHaveBeenCalled();
  });

  it('is stopped and freed on release', async () => {
    const { player, native } = await startPlayer();
    player.release();
    expect(native).toMatchObject({ playing: false, isReleased: true });
  });
});

describe('status', () => {
  it('reports media time unscaled at the slow rate', async () => {
    const { player, native } = await startPlayer();
    player.setRate(0.75);
    native.advanceTo(900);
    expect(player.getStatus()).toMatchObject({ positionMs: 900, rate: 0.75 });
  });

  it('reports the end once', async () => {
    const { player, native } = await startPlayer();
    const listener = jest.fn();
    player.subscribe(listener);
    native.finish();
    native.finish();
    expect(listener.mock.calls.filter(([status]) => status.didFinish)).toHaveLength(1);
  });

  it("discards the previous source's end after a load", async () => {
    const { player, native } = await startPlayer();
    player.load('b.m4a');
    native.emit({ didJustFinish: true, currentTime: 10 });
    expect(player.getStatus()).toMatchObject({ didFinish: false, positionMs: 0 });
  });

  it('discards a playing event that predates the pause', async () => {
    const { player, native } = await startPlayer();
    player.pause();
    native.emit({ playing: true });
    expect(player.getStatus().isPlaying).toBe(false);
  });

  it('discards a paused event that predates the start', async () => {
    const { player, native } = await startPlayer();
    native.emit({ playing: false });
    expect(player.getStatus().isPlaying).toBe(true);
  });

  it('follows a pause by the system, such as unplugged headphones', async () => {
    const { player, native } = await startPlayer();
    native.pause();
    native.emit();
    expect(player.getStatus().isPlaying).toBe(false);
  });

  it('reports an iOS stall as buffering, not as a pause', async () => {
    const { player, native } = await startPlayer();
    native.emit({ playing: false, isBuffering: true });
    expect(player.getStatus()).toMatchObject({ isPlaying: true, isBuffering: true });
  });
});

describe('play', () => {
  it('restarts a finished clip without replacing it', async () => {
    const { player, native } = await startPlayer();
    native.finish();
    player.load('a.m4a');
    player.play();
    await flushPromises();
    expect(native).toMatchObject({ playing: true, positionMs: 0, loadedSources: ['a.m4a'] });
  });

  it('waits for a seek that was requested before the source loaded', async () => {
    const { player, native } = createPlayer();
    const positionsAtPlay: number[] = [];
    jest.spyOn(native, 'play').mockImplementation(() => positionsAtPlay.push(native.positionMs));
    player.load('a.m4a');
    player.seekTo(700);
    player.play();
    await flushPromises();
    expect(new Set(positionsAtPlay)).toEqual(new Set([700]));
  });

  it('loads the source again after an error', async () => {
    const { player, native } = await startPlayer();
    native.fail();
    player.play();
    await flushPromises();
    expect(native).toMatchObject({ playing: true, loadedSources: ['a.m4a', 'a.m4a'] });
  });

  it('pauses the player that was playing', async () => {
    const first = await startPlayer();
    const second = await startPlayer(first.services);
    expect([first.native.playing, second.native.playing]).toEqual([false, true]);
  });

  it('is paused when a video takes the audio focus', async () => {
    const { services, native } = await startPlayer();
    await services.audioFocus.acquire(() => undefined);
    expect(native.playing).toBe(false);
  });

  it('takes the focus when resumed from the lock screen', async () => {
    const first = await startPlayer();
    first.player.setLockScreenMetadata({ title: 'A story' });
    const second = await startPlayer(first.services);
    first.native.play();
    await flushPromises();
    expect([first.player.getStatus().isPlaying, second.native.playing]).toEqual([true, false]);
  });
});

describe('in the background', () => {
  it('pauses without lock-screen metadata', async () => {
    const { services, native } = await startPlayer();
    services.nativeAudio.enterBackground();
    expect(native.playing).toBe(false);
  });

  it('stays paused when the system resumes it after a call', async () => {
    const { player, native } = await startPlayer();
    native.pause();
    native.emit();
    native.play();
    await flushPromises();
    expect([player.getStatus().isPlaying, native.playing]).toEqual([false, false]);
  });

  it('continues with lock-screen metadata', async () => {
    const { services, player, native } = await startPlayer();
    player.setLockScreenMetadata({ title: 'One' });
    services.nativeAudio.enterBackground();
    expect(native.playing).toBe(true);
  });

  it('activates the lock screen once and then only updates it', async () => {
    const { player, native } = await startPlayer();
    const setActive = jest.spyOn(native, 'setActiveForLockScreen');
    player.setLockScreenMetadata({ title: 'One' });
    player.setLockScreenMetadata({ title: 'Two' });
    expect(setActive).toHaveBeenCalledTimes(1);
    expect(native.lockScreenMetadata).toEqual({ title: 'Two' });
  });

  it('returns to the lock screen on play, after another player has taken it', async () => {
    const bedtime = await startPlayer();
    bedtime.player.setLockScreenMetadata({ title: 'Story' });
    const lesson = await startPlayer(bedtime.services);
    lesson.player.setLockScreenMetadata({ title: 'Lesson' });
    expect(bedtime.native.lockScreenMetadata).toBeNull();

    bedtime.player.play();

    expect(bedtime.native.lockScreenMetadata).toEqual({ title: 'Story' });
    expect(lesson.native.lockScreenMetadata).toBeNull();
  });

  it('starts the next clip without any JS timer', async () => {
    const { player, native } = await startPlayer();
    player.subscribe(({ didFinish }) => didFinish && void playClip(player, { source: 'b.m4a' }));
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    native.finish();
    await flushPromises();
    expect(native).toMatchObject({ source: 'b.m4a', playing: true });
    expect(setTimeoutSpy).not.toHaveBeenCalled();
    setTimeoutSpy.mockRestore();
  });
});

describe('playClip', () => {
  it('stops at endMs, allowing for the rate', async () => {
    const { player, native } = createPlayer();
    const outcome = playClip(player, { source: 'a.m4a', startMs: 1000, endMs: 1300, rate: 0.75 });
    await jest.advanceTimersByTimeAsync(399);
    expect(native.playing).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect([await outcome, native.playing]).toEqual(['finished', false]);
  });

  it('stops when its signal aborts', async () => {
    const { player, native } = createPlayer();
    const controller = new AbortController();
    const outcome = playClip(player, { source: 'a.m4a' }, controller.signal);
    await flushPromises();
    controller.abort();
    expect([await outcome, native.playing]).toEqual(['interrupted', false]);
  });

  it('reports a source that fails', async () => {
    const { player, native } = createPlayer();
    const outcome = playClip(player, { source: 'a.m4a' });
    native.fail();
    expect(await outcome).toBe('failed');
  });
});
