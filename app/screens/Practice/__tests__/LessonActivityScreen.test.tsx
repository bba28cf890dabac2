import { act, fireEvent, screen } from '@testing-library/react-native';

import { commitRecords, useProgressStore } from '@/stores/progress/store';

import { apiServer } from '../../../../testing/apiServer';
import { createLessonCardSet } from '../../../../testing/fixtures/lessons';
import { createSubscriptionHandlers } from '../../../../testing/handlers/account';
import { createCardSetHandler } from '../../../../testing/handlers/library';
import { pressButton } from '../../../../testing/interactions';
import { pressSystemBack } from '../../../../testing/navigation';
import { getHelloProgress, HELLO_DECK, studyLesson } from '../../../../testing/progress';
import { renderApp } from '../../../../testing/renderApp';
import { HandsFree } from '../HandsFree/HandsFree';

const { cards } = createLessonCardSet(HELLO_DECK.id);

function renderActivityRoute(activity: string, arrange?: () => void) {
  const params = { deck: HELLO_DECK, activity };
  return renderApp({ routes: [{ name: 'Tabs' }, { name: 'LessonActivity', params }], arrange });
}

function countMarks(): number {
  const sessions = Object.values(useProgressStore.getState().progress.sessions);
  return sessions.reduce((count, { markCount }) => count + markCount, 0);
}

test('hands-free reading does not master a lesson', async () => {
  await renderActivityRoute('handsFree', () => {
    studyLesson();
    commitRecords([{ ...getHelloProgress().lesson, stage: 'consolidate' }]);
  });
  await screen.findByRole('button', { name: 'Start' });
  const { onMark } = screen.UNSAFE_getByType(HandsFree).props;

  act(() => cards.forEach((card) => onMark(card, 'checked')));

  expect(getHelloProgress().lesson.stage).toBe('consolidate');
});

test('a wrong dictation answer does not count towards the streak', async () => {
  await renderActivityRoute('dictation');
  await pressButton('Start');
  await pressButton('Next');
  fireEvent.press(await screen.findByRole('radio', { name: 'Wrong' }));

  await pressButton('Done');

  expect(countMarks()).toBe(0);
});

test('a locked activity opens the Paywall', async () => {
  apiServer.use(
    ...createSubscriptionHandlers('expired'),
    createCardSetHandler((lessonId) => createLessonCardSet(lessonId, 'locked')),
  );

  await renderActivityRoute('listenToAll');

  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

test('the locked state leads back to the Paywall', async () => {
  apiServer.use(
    ...createSubscriptionHandlers('expired'),
    createCardSetHandler((lessonId) => createLessonCardSet(lessonId, 'locked')),
  );
  await renderActivityRoute('listenToAll');
  await screen.findByRole('button', { name: /Restore/ });
  pressSystemBack();

  await pressButton('See plans');

  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

test('a dictation whose lesson has no word card left says so', async () => {
  const cardSet = createLessonCardSet(HELLO_DECK.id);
  const sentenceCards = cardSet.cards.filter(({ kind }) => kind !== 'word');
  apiServer.use(createCardSetHandler(() => ({ ...cardSet, cards: sentenceCards })));

  await renderActivityRoute('dictation');

  expect(await screen.findByText('Nothing to practise here yet')).toBeOnTheScreen();
});
