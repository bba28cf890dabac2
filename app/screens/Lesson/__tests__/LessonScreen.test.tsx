import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { MediaStatus } from '@/api/generated';

import { apiServer } from '../../../../testing/apiServer';
import { API_URL } from '../../../../testing/apiUrl';
import { createLessonCardSet } from '../../../../testing/fixtures/lessons';
import { createSubscriptionHandlers } from '../../../../testing/handlers/account';
import { createCardSetHandler } from '../../../../testing/handlers/library';
import { pressButton, recordAndMark } from '../../../../testing/interactions';
import { getHelloProgress, HELLO_DECK, studyLesson } from '../../../../testing/progress';
import { renderApp } from '../../../../testing/renderApp';

const PAYWALL_TITLE = 'Ten minutes of English, every day';

function renderLesson(arrange?: () => void) {
  return renderApp({ routes: [{ name: 'Lesson', params: { deck: HELLO_DECK } }], arrange });
}

/** Serves the lesson with `initialStatus` until a render is requested, and as ready afterwards. */
function serveMediaStatus(initialStatus: MediaStatus) {
  let mediaStatus = initialStatus;
  apiServer.use(
    createCardSetHandler((lessonId) => createLessonCardSet(lessonId, mediaStatus)),
    http.post(`${API_URL}/media/renders`, () => {
      mediaStatus = 'ready';
      return HttpResponse.json({ mediaStatus: 'pending' }, { status: 202 });
    }),
  );
}

test('opening a lesson moves it to preview and keeps its audio', async () => {
  await renderLesson();

  await screen.findByRole('button', { name: 'Downloaded' });

  expect(getHelloProgress().lesson.stage).toBe('preview');
});

test.each([
  ['preview', () => studyLesson({ cardCount: 1 }), 'Check 2 more cards'],
  ['review', () => studyLesson({ daysAgo: 1 }), '3 cards are due today'],
  ['review, with nothing due,', () => studyLesson(), 'Next review: Tomorrow'],
])('in %s the hint says what is left', async (_stage, arrange, hint) => {
  await renderLesson(arrange);

  expect(await screen.findByText(hint, { exact: false })).toBeOnTheScreen();
});

test('a word without an image shows its initial', async () => {
  await renderLesson();

  expect(await screen.findByText('Aa', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('checking the last card celebrates the move to review', async () => {
  await renderLesson(() => studyLesson({ cardCount: 2 }));

  await pressButton('Continue');
  await recordAndMark('Checked');
  await pressButton('Done');

  expect(await screen.findByText('Every card is checked!')).toBeOnTheScreen();
});

test('reciting the word and grammar cards masters a lesson in consolidate', async () => {
  await renderLesson(() => [3, 2, 0].forEach((daysAgo) => studyLesson({ daysAgo })));

  await pressButton('Recite from memory');
  await recordAndMark('Checked');
  await recordAndMark('Checked');

  expect(getHelloProgress().lesson.stage).toBe('mastered');
});

test.each(['pending', 'failed'] as const)(
  '%s media is requested and then plays',
  async (status) => {
    serveMediaStatus(status);
    await renderLesson();

    await pressButton(/apple/);

    expect(await screen.findByRole('button', { name: 'My turn' })).toBeOnTheScreen();
  },
);

test('without a subscription a card opens the Paywall', async () => {
  apiServer.use(...createSubscriptionHandlers('none'));
  serveMediaStatus('locked');
  await renderLesson();

  await pressButton(/apple/);

  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

test('a subscription that only the server knows has ended opens the Paywall', async () => {
  serveMediaStatus('locked');
  await renderLesson();

  await pressButton(/apple/);

  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

test('a lesson that is not downloaded says so offline', async () => {
  apiServer.use(http.get(`${API_URL}/cards`, () => HttpResponse.error()));
  await renderLesson();

  expect(await screen.findByText('Offline, try later')).toBeOnTheScreen();
});
