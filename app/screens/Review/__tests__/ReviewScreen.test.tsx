import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { getDayStart } from '@/domain/progress/calendar';
import { startDownloads } from '@/stores/downloads/actions';
import { createLessonSource } from '@/stores/lessonDownloads';

import { apiServer } from '../../../../testing/apiServer';
import { API_URL } from '../../../../testing/apiUrl';
import { createLessonCardSet, LESSONS, NAMES_LESSON } from '../../../../testing/fixtures/lessons';
import { createSyncHandler, SYNC_URL } from '../../../../testing/handlers/progress';
import { pressButton, recordAndMark } from '../../../../testing/interactions';
import { getHelloProgress, studyLesson } from '../../../../testing/progress';
import { renderApp } from '../../../../testing/renderApp';

function renderReview(arrange?: () => void) {
  return renderApp({ routes: [{ name: 'Tabs', params: { screen: 'Review' } }], arrange });
}

test('the empty state asks for a finished lesson', async () => {
  await renderReview();

  expect(await screen.findByText('Finish a lesson to start reviewing')).toBeOnTheScreen();
});

test('cards are grouped by due day', async () => {
  await renderReview(() => {
    studyLesson({ daysAgo: 1 });
    studyLesson({ lesson: NAMES_LESSON });
  });

  const dayTitles = await screen.findAllByText(/^(Today|Tomorrow)$/);

  expect(dayTitles.map((title) => title.props.children)).toEqual(['Today', 'Tomorrow']);
});

test('the tab shows the number of due cards', async () => {
  await renderReview(() => studyLesson({ daysAgo: 1 }));

  const tab = await screen.findByRole('tab', { name: 'Review' });

  expect(within(tab).getByText('3')).toBeOnTheScreen();
});

test('a round has at most ten cards', async () => {
  await renderReview(() => LESSONS.forEach((lesson) => studyLesson({ lesson, daysAgo: 1 })));

  await pressButton('Review 10 cards');

  expect(await screen.findByText('Card 1 of 10')).toBeOnTheScreen();
});

test('a card marked again is due tomorrow and shown as tricky', async () => {
  await renderReview(() => studyLesson({ daysAgo: 1 }));

  await pressButton('Start review');
  await recordAndMark('Again');
  await pressButton('Close');

  expect(await screen.findByText('Tricky')).toBeOnTheScreen();
  expect(getHelloProgress().reviewItems['hello.w1']?.dueAt).toBe(getDayStart(Date.now(), 1));
});

test('a card that is not due can be practised from All cards', async () => {
  await renderReview(() => studyLesson());

  fireEvent.press(await screen.findByRole('radio', { name: 'All cards' }));
  await pressButton(/I am Mia/);

  expect(await screen.findByText('Card 1 of 1')).toBeOnTheScreen();
});

describe('the cards of a lesson that cannot be loaded', () => {
  beforeEach(async () => {
    apiServer.use(
      http.get(`${API_URL}/cards`, ({ request }) =>
        request.url.endsWith('hello')
          ? HttpResponse.json(createLessonCardSet('hello'))
          : HttpResponse.error(),
      ),
    );
    await renderReview(() =>
      LESSONS.slice(0, 2).forEach((lesson) => studyLesson({ lesson, daysAgo: 1 })),
    );
    await pressButton('Start review');
  });

  test('are skipped', async () => {
    expect(await screen.findByText('Card 1 of 3')).toBeOnTheScreen();
  });

  test('are in the next round once the lesson loads', async () => {
    await screen.findByText('Card 1 of 3');
    await pressButton('Close');
    apiServer.resetHandlers();

    await pressButton('Start review');

    expect(await screen.findByText('Card 1 of 6')).toBeOnTheScreen();
  });
});

test('an offline round reaches downloaded cards that are due after ten others', async () => {
  const twelveCards = LESSONS.flatMap(({ id }) => createLessonCardSet(id).cards);
  const { fileStore } = await renderReview(() => {
    studyLesson({ cardSet: { ...createLessonCardSet('hello'), cards: twelveCards }, daysAgo: 2 });
    studyLesson({ lesson: NAMES_LESSON, daysAgo: 1 });
  });
  await act(() => startDownloads(fileStore, [createLessonSource(NAMES_LESSON)]));
  apiServer.use(http.all(`${API_URL}/*`, () => HttpResponse.error()));
  act(() => onlineManager.setOnline(false));

  await pressButton('Review 10 cards');

  expect(await screen.findByText('Card 1 of 3')).toBeOnTheScreen();
});

test('a new phone lists the cards of a lesson studied elsewhere', async () => {
  apiServer.use(
    createSyncHandler([
      {
        type: 'lessonProgress',
        lessonId: 'hello',
        stage: 'review',
        updatedAt: '2026-01-05T00:00:00Z',
      },
    ]),
  );
  await renderReview();

  expect(await screen.findByText('Nice to meet you.')).toBeOnTheScreen();
});

test('a new phone that cannot sync does not claim that there is nothing to review', async () => {
  apiServer.use(http.post(SYNC_URL, () => HttpResponse.error()));
  await renderReview();

  expect(await screen.findByText('Offline, try later')).toBeOnTheScreen();
});
