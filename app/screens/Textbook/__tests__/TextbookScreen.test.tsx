import { onlineManager } from '@tanstack/react-query';
import { act, screen, within } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { DiskFullError } from '@/services/files';
import { useDownloadsStore } from '@/stores/downloads/store';
import { useSettingsStore } from '@/stores/settings';

import { apiServer } from '../../../../testing/apiServer';
import { API_URL } from '../../../../testing/apiUrl';
import { NEXT_TEXTBOOK, TEXTBOOK } from '../../../../testing/fixtures/lessons';
import { createChildHandlers } from '../../../../testing/handlers/account';
import { pressButton } from '../../../../testing/interactions';
import { studyLesson } from '../../../../testing/progress';
import { renderApp } from '../../../../testing/renderApp';

function renderTextbook({ textbookId = TEXTBOOK.id, arrange = () => {} } = {}) {
  return renderApp({
    routes: [{ name: 'Tabs' }, { name: 'Textbook', params: { textbookId } }],
    arrange,
  });
}

test('each lesson has a stage badge', async () => {
  await renderTextbook({ arrange: studyLesson });

  const studiedRow = await screen.findByRole('button', { name: /Hello!/ });

  expect(within(studiedRow).getByText('Review')).toBeOnTheScreen();
  expect(screen.getAllByText('Not started')).toHaveLength(2);
});

test('in Chinese, a unit is headed by its label and its Chinese title', async () => {
  await renderTextbook({ arrange: () => useSettingsStore.setState({ language: 'zh' }) });

  expect(await screen.findByText('Unit 2 · 在学校')).toBeOnTheScreen();
});

test('the unit that the class is on becomes the next lesson on Home', async () => {
  apiServer.use(...createChildHandlers({}));
  await renderTextbook();

  await pressButton('Use this textbook');
  await pressButton(/Unit 2/);

  expect(await screen.findByText('Next lesson · Unit 2')).toBeOnTheScreen();
});

test('changing textbook keeps the due reviews', async () => {
  apiServer.use(...createChildHandlers({ textbookId: TEXTBOOK.id }));
  await renderTextbook({
    textbookId: NEXT_TEXTBOOK.id,
    arrange: () => studyLesson({ daysAgo: 1 }),
  });

  await pressButton('Use this textbook');
  await pressButton(/Unit 1/);

  expect(await screen.findByText('3 cards to review')).toBeOnTheScreen();
});

test('choosing a textbook offline says so', async () => {
  apiServer.use(http.patch(`${API_URL}/children/:id`, () => HttpResponse.error()));
  await renderTextbook();

  await pressButton('Use this textbook');

  expect(await screen.findByText('Offline, try later')).toBeOnTheScreen();
});

test('a retired textbook says so', async () => {
  await renderTextbook({ textbookId: 'retired' });

  expect(await screen.findByText('This textbook is no longer in the library')).toBeOnTheScreen();
});

test('the download button downloads every lesson', async () => {
  await renderTextbook();

  await pressButton('Download');

  expect(await screen.findByRole('button', { name: 'Downloaded' })).toBeOnTheScreen();
  expect(Object.keys(useDownloadsStore.getState())).toHaveLength(3);
});

test('a full disk stops the download with a clear message', async () => {
  const { fileStore } = await renderTextbook();
  fileStore.onDownload = () => Promise.reject(new DiskFullError('clip.m4a'));

  await pressButton('Download');

  expect(await screen.findByText(/This phone is out of space/)).toBeOnTheScreen();
});

test('a download that the server refuses with 403 opens the Paywall', async () => {
  await renderTextbook();
  await screen.findByText('Hello!');
  apiServer.use(http.all(`${API_URL}/*`, () => HttpResponse.json({}, { status: 403 })));

  await pressButton('Download');

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('a download that stopped offline resumes on reconnect', async () => {
  await renderTextbook();
  await screen.findByText('Hello!');
  apiServer.use(http.get(`${API_URL}/cards`, () => HttpResponse.error()));
  act(() => onlineManager.setOnline(false));
  await pressButton('Download');
  await screen.findByRole('button', { name: 'Download stopped' });

  apiServer.resetHandlers();
  act(() => onlineManager.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Downloaded' })).toBeOnTheScreen();
});
