import { INITIAL_PLAYBACK_STATUS, type PlaybackStatus } from '../playback';
import { PlaybackClock } from '../playbackClock';

function createStatus(positionMs: number, overrides: Partial<PlaybackStatus> = {}) {
  return { ...INITIAL_PLAYBACK_STATUS, isPlaying: true, positionMs, ...overrides };
}

describe('PlaybackClock', () => {
  it('scales the elapsed time by the rate, but not the reported position', () => {
    const clock = new PlaybackClock();
    clock.update(createStatus(1000, { rate: 0.75 }), 0);
    expect(clock.getPositionMs(100)).toBe(1075);
  });

  it('is not set back by a status that was delivered late', () => {
    const clock = new PlaybackClock();
    clock.update(createStatus(0), 0);
    clock.update(createStatus(100), 180);
    expect(clock.getPositionMs(200)).toBe(200);
  });

  it('follows a backward seek at once', () => {
    const clock = new PlaybackClock();
    clock.update(createStatus(1000), 0);
    clock.update(createStatus(900), 100);
    expect(clock.getPositionMs(100)).toBe(900);
  });

  it('stands still while the player buffers', () => {
    const clock = new PlaybackClock();
    clock.update(createStatus(500, { isBuffering: true }), 0);
    expect(clock.getPositionMs(400)).toBe(500);
  });

  it('stops extrapolating when statuses stop arriving', () => {
    const clock = new PlaybackClock();
    clock.update(createStatus(0), 0);
    expect(clock.getPositionMs(5000)).toBe(clock.getPositionMs(1000));
  });
});
