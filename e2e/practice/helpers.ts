import { expect } from '@playwright/test';

import { fetchCards, openLesson } from '../lessons/helpers';
import { getApiUrl } from '../support/environment';

/** A new stack renders the lesson on its first opening, with a worker that is still starting. */
const RENDER_TIMEOUT_MS = 120_000;

/** Opens the first lesson and waits until the server has rendered its audio. */
export async function openRenderedLesson(page) {
  const family = await openLesson(page);
  const readStatus = async () => (await fetchCards(family))[0].mediaStatus;
  await expect.poll(readStatus, { timeout: RENDER_TIMEOUT_MS }).toBe('ready');
  return family;
}

/**
 * Chromium starts the microphone's WAV when the stream opens. The first stream and the first audio
 * context are slow to set up, and on a busy machine the recorder would miss the speech.
 */
export function warmUpMicrophone(page) {
  return page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    await navigator.mediaDevices.enumerateDevices();
    await new AudioContext().resume();
    new MediaRecorder(stream).start();
    stream.getTracks().forEach((track) => track.stop());
  });
}

/** Records the microphone's sentence on the open Practice screen, in either language. */
export async function recordAttempt(page, { seconds = 1 } = {}) {
  await page.getByRole('button', { name: /^(My turn|我来读)$/ }).click();
  await expect(page.getByText(new RegExp(`^0:(0[${seconds}-9]|[1-5]\\d)$`))).toBeVisible();
  await page.getByRole('button', { name: /^(Stop|停止)$/ }).click();
  await expect(page.getByRole('slider', { name: /^(My waveform|我的波形)$/ })).toBeVisible();
}

/** Records the current word, sentence or paragraph, and marks it checked. */
export async function checkUnit(page) {
  await recordAttempt(page);
  await page.getByRole('button', { name: /^(Checked|过关)$/ }).click();
}

/** Call before the page loads. Logs each start of audio and each highlight, for `readTrace`. */
export async function traceAudio(page) {
  await page.addInitScript(() => {
    const trace = (window.audioTrace = { plays: [], highlights: [] });
    let audio = null;

    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      audio = this;
      if (this.paused) {
        trace.plays.push({
          source: this.src,
          positionMs: this.currentTime * 1000,
          rate: this.playbackRate,
          preservesPitch: this.preservesPitch,
        });
      }
      return play.call(this);
    };

    let lastElement = null;
    new MutationObserver(() => {
      const element = document.querySelector('[data-testid^="current-"]');
      if (element && element !== lastElement) {
        trace.highlights.push({ text: element.textContent, positionMs: audio?.currentTime * 1000 });
      }
      lastElement = element;
    }).observe(document, { subtree: true, attributeFilter: ['data-testid'] });
  });
}

export function clearTrace(page) {
  return page.evaluate(() => Object.assign(window.audioTrace, { plays: [], highlights: [] }));
}

export function readTrace(page) {
  return page.evaluate(() => window.audioTrace);
}

/**
 * Names what has played: a key of `clipsByName`, 'cue' or 'recording'. Clips are matched by their
 * content, because a downloaded clip plays from a blob URL.
 */
export function readPlayedNames(page, clipsByName = {}) {
  const urls = Object.entries(clipsByName).map(([name, { url }]) => [name, getApiUrl() + url]);
  return page.evaluate(async (namedUrls) => {
    const read = async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer()).join();
    const entries = await Promise.all(
      namedUrls.map(async ([name, url]) => [await read(url), name]),
    );
    const namesByContent = new Map(entries);
    const getName = async ({ source }) =>
      source.includes('/cue.') ? 'cue' : (namesByContent.get(await read(source)) ?? 'recording');
    return Promise.all(window.audioTrace.plays.map(getName));
  }, urls);
}

export async function countPlays(page) {
  return (await readTrace(page)).plays.length;
}
