import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { apiServer } from '../../../../testing/apiServer';
import { API_URL } from '../../../../testing/apiUrl';
import { SCHOOLBAG_LESSON, TEXTBOOK } from '../../../../testing/fixtures/lessons';
import {
  createChildHandlers,
  createSubscriptionHandlers,
} from '../../../../testing/handlers/account';
import { pressButton } from '../../../../testing/interactions';
import { studyLesson } from '../../../../testing/progress';
import { renderApp } from '../../../../testing/renderApp';

function renderHome(arrange?: () => void, textbookId: string | null = TEXTBOOK.id) {
  apiServer.use(...createChildHandlers({ textbookId }));
  return renderApp({ arrange });
}

test.each([null, 'retired'])(
  'textbook id %s offers the choice of a textbook',
  async (textbookId) => {
    await renderHome(undefined, textbookId);

    expect(await screen.findByRole('button', { name: 'Choose your textbook' })).toBeOnTheScreen();
  },
);

test('a started lesson shows how many cards are checked', async () => {
  await renderHome(() => studyLesson({ cardCount: 2 }));

  expect(await screen.findByText('2 of 3 cards')).toBeOnTheScreen();
});

test('the following lesson is next once a lesson reaches review', async () => {
  await renderHome(() => studyLesson());

  expect(await screen.findByText('Our names')).toBeOnTheScreen();
});

test('the next volume is offered after the last lesson', async () => {
  await renderHome(() => studyLesson({ lesson: SCHOOLBAG_LESSON }));

  await pressButton('See the next volume');

  expect(await screen.findByText('Myna English 3B')).toBeOnTheScreen();
});

test('the streak counts the days with a marked recording', async () => {
  await renderHome(() => [1, 0].forEach((daysAgo) => studyLesson({ daysAgo })));

  expect(await screen.findByText('2 days')).toBeOnTheScreen();
});

test('due cards open in Practice', async () => {
  await renderHome(() => studyLesson({ daysAgo: 1 }));

  await pressButton(/3 cards to review/);

  expect(await screen.findByText('Card 1 of 3')).toBeOnTheScreen();
});

test('without a subscription the main action opens the Paywall', async () => {
  apiServer.use(...createSubscriptionHandlers('none'));
  await renderHome();

  await pressButton('Start reading');

  expect(await screen.findByText('Ten minutes of English, every day')).toBeOnTheScreen();
});

test('a textbook that failed to load can be retried', async () => {
  apiServer.use(http.get(`${API_URL}/lessons`, () => HttpResponse.error(), { once: true }));
  await renderHome();

  await pressButton('Try again');

  expect(await screen.findByText('Hello!')).toBeOnTheScreen();
});
