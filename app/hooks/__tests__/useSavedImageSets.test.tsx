import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { AppNavigator } from '@/navigators/AppNavigator';
import { markCard, markDeckOpened } from '@/stores/progress/actions';
import { useProgressStore } from '@/stores/progress/store';
import { addRecording, listRecordedTargetIds } from '@/stores/recordings';

import { createLessonCardSet } from '../../../testing/fixtures/lessons';
import { pressButton, recordAndMark } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/render';
import { useSavedImageSets } from '../useSavedImageSets';

const DECK = { kind: 'imageSet', id: 'pets' } as const;
const IMAGE_SET = {
  id: DECK.id,
  title: 'My pets',
  secret: 'secret',
  cardSet: createLessonCardSet(DECK.id),
};

let savedImageSets: ReturnType<typeof useSavedImageSets>;

function AppWithHook() {
  const result = useSavedImageSets();
  useEffect(() => {
    savedImageSets = result;
  });
  return <AppNavigator />;
}

async function renderWithOpenedSet() {
  const services = await renderWithProviders(<AppWithHook />);
  await act(() => savedImageSets.saveImageSet(IMAGE_SET));
  act(() => markDeckOpened(DECK));
  return services;
}

test('a saved set is practised from Home like a lesson, without queueing its ids', async () => {
  await renderWithOpenedSet();

  await pressButton('Start reading');
  await pressButton(/apple/);
  await recordAndMark('Checked');

  const { progress, queue } = useProgressStore.getState();
  expect(progress.decks['imageSet:pets']?.checks.preview).toHaveProperty(['pets.w1']);
  expect(JSON.stringify(queue)).not.toContain('pets');
});

test('the checked cards of a saved set enter Review', async () => {
  await renderWithOpenedSet();

  act(() => IMAGE_SET.cardSet.cards.forEach((card) => markCard(DECK, card.id, 'checked')));

  expect(await screen.findByText('Next: Tomorrow')).toBeOnTheScreen();
});

test('a set whose media failed to download is not saved', async () => {
  const { fileStore } = await renderWithProviders(<AppWithHook />);
  fileStore.onDownload = () => Promise.reject(new Error('Connection reset'));

  await act(() => savedImageSets.saveImageSet(IMAGE_SET));

  expect(savedImageSets.imageSets).toEqual([]);
});

test('a set is not saved while an earlier save is still downloading its media', async () => {
  const { fileStore } = await renderWithProviders(<AppWithHook />);
  fileStore.onDownload = () => new Promise(() => {});
  act(() => void savedImageSets.saveImageSet(IMAGE_SET));

  await act(() => savedImageSets.saveImageSet(IMAGE_SET));

  expect(savedImageSets.imageSets).toEqual([]);
});

test('a renamed set shows its new title', async () => {
  await renderWithOpenedSet();

  act(() => savedImageSets.renameImageSet(DECK.id, 'My dog'));

  expect(await screen.findByText('My dog')).toBeOnTheScreen();
});

test('deleting a set deletes its files and its progress', async () => {
  const { fileStore } = await renderWithOpenedSet();

  await act(() => savedImageSets.deleteImageSet(DECK.id));

  expect(fileStore.listFileNames()).toEqual([]);
  expect(useProgressStore.getState().progress.decks).toEqual({});
});

test("deleting a set deletes its recordings and keeps a lesson's", async () => {
  const { recordingFiles } = await renderWithOpenedSet();
  const recording = { id: 'recording', createdAt: 0, result: null, segments: [] };
  for (const targetId of ['pets.w1', 'pets.s1#passage', 'hello.w1']) {
    await addRecording(targetId, recording, recordingFiles);
  }

  await act(() => savedImageSets.deleteImageSet(DECK.id));

  expect(await listRecordedTargetIds()).toEqual(['hello.w1']);
});
