import { expect } from '@playwright/test';

import { callApi, openSignedIn } from '../account/helpers';
import { getApiUrl } from '../support/environment';

export const TEXTBOOK_ID = 'myna-3a';
export const FIRST_LESSON_ID = 'myna-3a-1a';

/** Opens the next lesson from Home, in either language. */
export async function openNextLesson(page) {
  await page
    .getByRole('button', { name: /^(Start reading|Keep reading|开始跟读|继续跟读)$/ })
    .click();
}

/** Opens the child's textbook from Home, in either language. */
export async function openTextbook(page) {
  await page.getByRole('button', { name: /My textbook|我的课本/ }).click();
}

/** Signs in a new family and opens the Lesson screen of "Hello!". */
export async function openLesson(page, options = {}) {
  const family = await openSignedIn(page, { textbookId: TEXTBOOK_ID, ...options });
  await openTextbook(page);
  await page.getByRole('button', { name: /^Hello!/ }).click();
  await expect(page.getByRole('button', { name: /^apple/ })).toBeVisible();
  return family;
}

/** Taps the card that starts with `text` on the Lesson screen. */
export async function openCard(page, text) {
  await page.getByRole('button', { name: text }).first().click();
}

export async function fetchCards({ token }, lessonId = FIRST_LESSON_ID) {
  return (await callApi(token, 'GET', `/cards?lessonId=${lessonId}`)).cards;
}

/** Sends `records` to the server, as another device of the family does, and returns all records. */
export async function syncRecords({ token, childId }, records = []) {
  const operations = records.map((record) => ({ id: crypto.randomUUID(), record }));
  return (await callApi(token, 'POST', '/progress/sync', { childId, cursor: 0, operations }))
    .records;
}

export function createCheck({ id, lessonId }, stage = 'preview') {
  return { type: 'cardCheck', lessonId, cardId: id, stage, checkedAt: new Date().toISOString() };
}

export function createLessonProgress(lessonId, stage, updatedAt = new Date()) {
  return { type: 'lessonProgress', lessonId, stage, updatedAt: updatedAt.toISOString() };
}

/** Returns the start of a day in Shanghai, the time zone of the tests. */
export function getDayStart(dayOffset) {
  const date = new Date(Date.now() + dayOffset * 86_400_000);
  return new Date(`${date.toLocaleDateString('en-CA', { timeZone: 'Asia/Shanghai' })}T00:00+08:00`);
}

export function createReviewItem({ id, lessonId }, { dayOffset = 0, ...fields } = {}) {
  return {
    type: 'reviewItem',
    lessonId,
    cardId: id,
    intervalDays: 1,
    dueAt: getDayStart(dayOffset).toISOString(),
    lapses: 0,
    passCount: 0,
    reviewedAt: null,
    ...fields,
  };
}

/** The records of a lesson in `stage` whose `cards` are all checked and scheduled for review. */
export function createStudiedLesson(cards, stage = 'review', reviewFields = {}) {
  return [
    ...cards.map((card) => createCheck(card)),
    ...cards.map((card) => createReviewItem(card, reviewFields)),
    createLessonProgress(cards[0].lessonId, stage),
  ];
}

/** Restarts the app without a network. The web bundle still loads, as an installed app does. */
export async function restartOffline(page) {
  await page.route(`${getApiUrl()}/**`, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
  });
  await page.reload();
}

export async function reconnect(page) {
  await page.unroute(`${getApiUrl()}/**`);
  await page.evaluate(() => {
    delete navigator.onLine;
    navigator.connection.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event('online'));
  });
}
