import { renderHook } from '@testing-library/react-native';

import { NO_WORD, type TimeRange } from '@/domain/wordTiming';

import { createFakeAudioServices } from '../../../testing/fakes/audio';
import { createTimings } from '../../../testing/fixtures/envelopes';
import { useWordHighlight } from '../useWordHighlight';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderHighlight(timings: TimeRange[]) {
  const services = createFakeAudioServices();
  const player = services.createAudioPlayer();
  const native = services.nativeAudio.players[0]!;
  const onRender = jest.fn();
  const { result } = renderHook(() => {
    onRender();
    return useWordHighlight(player, timings);
  });
  const highlight = result.current;
  const wordIndexes: number[] = [];
  highlight.subscribe(({ wordIndex }) => wordIndex !== NO_WORD && wordIndexes.push(wordIndex));
  player.load('a.m4a');
  await jest.advanceTimersByTimeAsync(0);

  /** Plays for `durationMs` of wall-clock time, with a status event every 500 ms. */
  async function playFor(durationMs: number) {
    player.play();
    await jest.advanceTimersByTimeAsync(0);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
      await jest.advanceTimersByTimeAsync(500);
      native.advanceTo(native.positionMs + 500 * native.rate);
    }
  }
  return { player, native, highlight, wordIndexes, onRender, playFor };
}

describe('useWordHighlight', () => {
  it('highlights each of ten 200 ms words, without re-rendering its component', async () => {
    const { playFor, wordIndexes, onRender } = await renderHighlight(createTimings(10, 200));
    await playFor(2000);
    expect(wordIndexes).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
    expect(onRender).toHaveBeenCalledTimes(1);
  });

  it('highlights a one-word card both times it is played', async () => {
    const { playFor, native, wordIndexes } = await renderHighlight(createTimings(1, 300));
    await playFor(500);
    native.finish();
    await playFor(500);
    expect(wordIndexes).toEqual([0, 0]);
  });

  it('keeps time at the slow speed', async () => {
    const { player, playFor, highlight } = await renderHighlight(createTimings(10, 200));
    player.setRate(0.75);
    await playFor(2000);
    expect(highlight.getState().wordIndex).toBe(7);
  });

  it('stays in sync when the speed changes midway', async () => {
    const { player, playFor, wordIndexes } = await renderHighlight(createTimings(10, 400));
    await playFor(1000);
    player.setRate(0.75);
    await playFor(1000);
    expect(wordIndexes).toEqual([0, 1, 2, 3, 4]);
  });

  it('does not step back when the player stalls', async () => {
    const { playFor, native, highlight } = await renderHighlight(createTimings(10, 200));
    await playFor(0);
    await jest.advanceTimersByTimeAsync(450);
    native.emit({ currentTime: 0.1, isBuffering: true });
    expect(highlight.getState().wordIndex).toBe(2);
  });

  it('follows a backward seek during playback', async () => {
    const { player, playFor, highlight } = await renderHighlight(createTimings(10, 200));
    await playFor(1000);
    player.seekTo(250);
    expect(highlight.getState().wordIndex).toBe(1);
  });

  it('follows a seek onto a word while paused', async () => {
    const { player, highlight } = await renderHighlight(createTimings(3, 200, 500));
    player.seekTo(750);
    expect(highlight.getState().wordIndex).toBe(1);
  });

  it('clears on a seek into a gap while paused', async () => {
    const { player, highlight } = await renderHighlight(createTimings(3, 200, 500));
    player.seekTo(750);
    player.seekTo(200);
    expect(highlight.getState().wordIndex).toBe(NO_WORD);
  });

  it('shows every word that passed while the JS thread was blocked', async () => {
    const { playFor, native, wordIndexes } = await renderHighlight(createTimings(10, 100));
    await playFor(0);
    native.advanceTo(400);
    await jest.advanceTimersByTimeAsync(100);
    expect(wordIndexes.slice(0, 5)).toEqual([0, 1, 2, 3, 4]);
  });
});
