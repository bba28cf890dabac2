import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { setStoryStep } from '@/stores/progress/actions';

import { apiServer } from '../../../../testing/apiServer';
import { API_URL } from '../../../../testing/apiUrl';
import { createStorySummary, STORY_BOOKS } from '../../../../testing/fixtures/stories';
import { createSubscriptionHandlers } from '../../../../testing/handlers/account';
import { createStoryListHandler } from '../../../../testing/handlers/stories';
import { pressButton } from '../../../../testing/interactions';
import { renderApp } from '../../../../testing/renderApp';

const STORIES_TAB = [{ name: 'Tabs', params: { screen: 'Stories' } }];
const SEARCH = [{ name: 'StorySearch' }];
const SEARCH_FIELD = 'Title in English or Chinese';
const ROW_HEIGHT = 72;
const MAX_MOUNTED_ROW_COUNT = 40;

it("opens today's pick in the player", async () => {
  await renderApp({ routes: STORIES_TAB });
  await pressButton('Today’s pick: The fox');
  expect(await screen.findByText('Watch the story')).toBeOnTheScreen();
});

it('opens the Paywall for a story without a subscription', async () => {
  apiServer.use(...createSubscriptionHandlers('none'));
  await renderApp({ routes: STORIES_TAB });
  await pressButton('Today’s pick: The fox');
  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

it('offers to continue a story at the step reached', async () => {
  await renderApp({ routes: STORIES_TAB, arrange: () => setStoryStep('crow', 3) });
  expect(await screen.findByRole('button', { name: /The crow/ })).toHaveTextContent(/Step 3/);
});

it('filters the shelves by level and keeps the level inside a book', async () => {
  await renderApp({ routes: STORIES_TAB });
  fireEvent.press(await screen.findByRole('radio', { name: 'Medium' }));
  expect(screen.queryByText('Grimm')).toBeNull();

  await pressButton('Clever Animals, 1 story');
  expect(await screen.findByText('The wind')).toBeOnTheScreen();
  expect(screen.queryByText('The crow')).toBeNull();
});

it('shows the books of every page', async () => {
  apiServer.use(
    http.get(`${API_URL}/books`, ({ request }) => {
      const cursor = Number(new URL(request.url).searchParams.get('cursor'));
      const nextCursor = cursor + 1 < STORY_BOOKS.length ? cursor + 1 : null;
      return HttpResponse.json({ items: [STORY_BOOKS[cursor]], nextCursor });
    }),
  );
  await renderApp({ routes: STORIES_TAB });
  for (const { title } of STORY_BOOKS) {
    expect(await screen.findByRole('button', { name: new RegExp(`^${title},`) })).toBeOnTheScreen();
  }
});

it.each([
  ['the shelves', STORIES_TAB],
  [
    'a collection',
    [{ name: 'StoryCollection', params: { collection: STORY_BOOKS[0]!.collection } }],
  ],
])('offers a retry under %s when a later page of books fails', async (_name, routes) => {
  const [firstBook, secondBook] = STORY_BOOKS;
  let getSecondPage: () => Response = HttpResponse.error;
  apiServer.use(
    http.get(`${API_URL}/books`, ({ request }) =>
      request.url.endsWith('cursor=0')
        ? HttpResponse.json({ items: [firstBook], nextCursor: 1 })
        : getSecondPage(),
    ),
  );
  await renderApp({ routes });
  await screen.findByText('More stories need a connection.');
  const items = [{ ...secondBook, collection: firstBook!.collection }];
  getSecondPage = () => HttpResponse.json({ items, nextCursor: null });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /^Castles/ })).toBeOnTheScreen();
});

it('says so when the shelves are unreachable', async () => {
  apiServer.use(http.get(`${API_URL}/books`, () => HttpResponse.error()));
  await renderApp({ routes: STORIES_TAB });
  expect(await screen.findByText('Offline, try later')).toBeOnTheScreen();
});

it('searches by Chinese title', async () => {
  await renderApp({ routes: SEARCH });
  await screen.findByText('The crow');
  fireEvent.changeText(screen.getByLabelText(SEARCH_FIELD), ' 狐狸 ');
  await waitFor(() => expect(screen.queryByText('The crow')).not.toBeOnTheScreen());
  expect(screen.getByText('The fox')).toBeOnTheScreen();
});

it('sends search text with URL syntax as text', async () => {
  apiServer.use(
    createStoryListHandler([createStorySummary('a&level=#%'), createStorySummary('ab')]),
  );
  await renderApp({ routes: SEARCH });
  await screen.findByText('The ab');
  fireEvent.changeText(screen.getByLabelText(SEARCH_FIELD), 'a&level=#%');
  await waitFor(() => expect(screen.queryByText('The ab')).not.toBeOnTheScreen());
  expect(screen.getByText('The a&level=#%')).toBeOnTheScreen();
});

it('keeps a bounded number of rows mounted in a list of 1,000', async () => {
  const items = Array.from({ length: 1000 }, (_, index) => createStorySummary(`tale ${index}`));
  apiServer.use(
    http.get(`${API_URL}/stories`, () => HttpResponse.json({ items, nextCursor: null })),
  );
  await renderApp({ routes: SEARCH });
  await screen.findByText('The tale 0');
  expect(screen.getAllByTestId('story-row').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  fireEvent.scroll(screen.getByTestId('story-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 980 * ROW_HEIGHT },
      contentSize: { width: 400, height: 1000 * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  await screen.findByText('The tale 985');
  expect(screen.getAllByTestId('story-row').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
