import { createAudioFocus } from '@/services/audio/audioFocus';

import { createFakeVideoServices } from '../../../../testing/fakes/video';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function createLoadedPlayer(positionMs = 0) {
  const focus = createAudioFocus();
  const { createVideoPlayer, nativeVideo } = createFakeVideoServices();
  const player = createVideoPlayer(focus);
  player.load('story.mp4', positionMs);
  await flushPromises();
  return { player, focus, nativeVideo, native: nativeVideo.getLatestPlayer() };
}

async function createPlayingPlayer() {
  const setup = await createLoadedPlayer();
  setup.player.play();
  await flushPromises();
  return setup;
}

it('keeps the pitch, which Android does not by default', async () => {
  const { native } = await createLoadedPlayer();
  expect(native.preservesPitch).toBe(true);
});

it('does not mix, so that a call pauses it on Android', async () => {
  const { native } = await createLoadedPlayer();
  expect(native.audioMixingMode).toBe('doNotMix');
});

it('enables time updates and reports them as media time at the slow rate', async () => {
  const { player, native } = await createPlayingPlayer();
  player.setRate(0.75);
  native.advanceTo(3000);
  expect(player.getStatus()).toMatchObject({ positionMs: 3000, rate: 0.75 });
});

it('never reads the position getter, which blocks on Android', async () => {
  const { player, native } = await createPlayingPlayer();
  const readPosition = jest.fn(() => 0);
  Object.defineProperty(native, 'currentTime', { get: readPosition, set: () => undefined });
  player.seekTo(2000);
  player.pause();
  expect(readPosition).not.toHaveBeenCalled();
});

it('defers a rate change while paused, because setting the rate starts AVPlayer', async () => {
  const { player, native } = await createLoadedPlayer();
  player.setRate(0.75);
  expect(native.playing).toBe(false);

  player.play();
  await flushPromises();
  expect(native.playbackRate).toBe(0.75);
});

it('seeks to the initial position once the source has loaded', async () => {
  const { native } = await createLoadedPlayer(4200);
  expect(native.currentTime).toBe(4.2);
});

it('discards a time update that predates a seek', async () => {
  const { player, native } = await createPlayingPlayer();
  player.seekTo(8000);
  native.advanceTo(1100);
  expect(player.getStatus().positionMs).toBe(8000);
});

it('stays playing while the native player buffers', async () => {
  const { player, native } = await createPlayingPlayer();
  native.setStatus('loading');
  native.setPlaying(false);
  expect(player.getStatus()).toMatchObject({ isPlaying: true, isBuffering: true });
});

it('follows a pause and a resumption by the system', async () => {
  const { player, native } = await createPlayingPlayer();
  native.setPlaying(false);
  expect(player.getStatus().isPlaying).toBe(false);

  native.setPlaying(true);
  expect(player.getStatus().isPlaying).toBe(true);
});

it('pauses at the end, so that ExoPlayer does not resume on a seek', async () => {
  const { player, native } = await createPlayingPlayer();
  native.finish();
  expect(player.getStatus()).toMatchObject({ didFinish: true, isPlaying: false });
  expect(native.playing).toBe(false);
});

it('restarts when played after the end', async () => {
  const { player, native } = await createPlayingPlayer();
  native.finish();
  player.play();
  expect(native.currentTime).toBe(0);
});

it('pauses before a recorder or another player takes the audio focus', async () => {
  const { focus, native } = await createPlayingPlayer();
  await focus.acquire(() => undefined);
  expect(native.playing).toBe(false);
});

it('stops the holder of the audio focus when it plays', async () => {
  const { player, focus } = await createLoadedPlayer();
  const stopHolder = jest.fn();
  await focus.acquire(stopHolder);
  player.play();
  expect(stopHolder).toHaveBeenCalledTimes(1);
});

it('reloads at the same position when played after an error', async () => {
  const { player, native, nativeVideo } = await createPlayingPlayer();
  native.advanceTo(3000);
  native.setStatus('error');
  player.play();
  await flushPromises();
  expect(nativeVideo.getLatestPlayer()).toMatchObject({ currentTime: 3, playing: true });
});

it('releases the native player of the previous source', async () => {
  const { player, native } = await createPlayingPlayer();
  player.load('other.mp4', 0);
  expect(native).toMatchObject({ isReleased: true, playing: false });
});
