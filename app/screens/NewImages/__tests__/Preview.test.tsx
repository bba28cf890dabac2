import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import * as imageSetsApi from '@/api/imageSets';
import { DiskFullError } from '@/services/files';
import { selectChild } from '@/stores/session';

import { typeText } from '../../../../testing/account';
import { apiServer } from '../../../../testing/apiServer';
import { createSubscriptionHandlers } from '../../../../testing/handlers/account';
import { createImageSetCard, IMAGE_SET_URL } from '../../../../testing/handlers/imageSets';
import { renderDraft, serveImageSet } from '../../../../testing/imageSets';
import { pressButton } from '../../../../testing/interactions';

async function openPreview(fields) {
  const server = serveImageSet(fields);
  return { ...server, ...(await renderDraft()) };
}

async function submitEdit() {
  await pressButton('Done');
  await screen.findByText('Check your cards');
}

async function saveSet() {
  await pressButton('Save cards');
  await pressButton('Save');
}

const listTexts = ({ cards }) => cards.map(({ text }) => text);

describe('preview', () => {
  test('a blank page is named', async () => {
    await openPreview({
      pages: ['ready', 'blank'].map((status) => ({ status, photoUrl: '/photo' })),
    });

    expect(await screen.findByText('No English was found on page 2.')).toBeOnTheScreen();
  });

  test('a sentence without a translation shows the meaning of its words', async () => {
    const glosses = [
      { text: 'Look!', meaning: '看；瞧' },
      { text: 'Mia!', meaning: null },
    ];
    await openPreview({ cards: [createImageSetCard('Look! Mia!', { glosses })] });

    expect(await screen.findByText('看')).toBeOnTheScreen();
  });

  test('a library match opens its lesson', async () => {
    await openPreview({
      libraryMatch: { lessonId: 'hello', lessonTitle: 'Hello!', textbookTitle: '3A' },
    });

    await pressButton('Open in Preview');

    expect(await screen.findByText('Nice to meet you.')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('a corrected card is no longer marked', async () => {
    await openPreview({ cards: [createImageSetCard('I have a doq.', { isUncertain: true })] });

    await pressButton('I have a doq., Please check');
    await typeText('English', 'I have a dog。');
    await submitEdit();

    expect(screen.getByRole('button', { name: 'I have a dog.' })).toBeOnTheScreen();
    expect(screen.queryByText('Please check')).not.toBeOnTheScreen();
  });

  test('an added card goes to the end of its page, with its translation', async () => {
    const cards = [createImageSetCard('One.'), createImageSetCard('Three.', { pageIndex: 1 })];
    const { imageSet } = await openPreview({ cards });

    await pressButton('Add a card');
    await typeText('English', 'Two.');
    await typeText('Chinese (optional)', '二。');
    await submitEdit();

    expect(listTexts(imageSet)).toEqual(['One.', 'Two.', 'Three.']);
    expect(screen.getByText('二。')).toBeOnTheScreen();
  });

  test('a card merges with the next', async () => {
    const { imageSet } = await openPreview();

    await pressButton('I have a dog.');
    await pressButton(/Merge with next card/);
    await submitEdit();

    expect(listTexts(imageSet)).toEqual(['I have a dog. It is black.']);
  });

  test('a card is deleted', async () => {
    const { imageSet } = await openPreview();

    await pressButton('I have a dog.');
    await pressButton('Delete card');
    await pressButton('Delete');

    await screen.findByText('1 card');
    expect(listTexts(imageSet)).toEqual(['It is black.']);
  });

  test('Chinese in the English field is refused beside the field', async () => {
    await openPreview();

    await pressButton('Add a card');
    await typeText('English', 'dog 狗');
    await pressButton('Done');

    expect(await screen.findByText('Put the Chinese in the box below.')).toBeOnTheScreen();
  });

  async function failEdit() {
    await openPreview();
    apiServer.use(http.put(`${IMAGE_SET_URL}/cards`, () => HttpResponse.error()));

    await pressButton('I have a dog.');
    await typeText('English', 'I have a cat.');
    await pressButton('Done');
    await screen.findByText('Offline, try later');
  }

  test('a failed edit keeps the typed text', async () => {
    await failEdit();

    expect(screen.getByLabelText('English')).toHaveDisplayValue('I have a cat.');
  });

  test('the error of a failed edit is not shown in the delete sheet', async () => {
    await failEdit();

    await pressButton('Delete card');

    expect(screen.queryByText('Offline, try later')).toBeNull();
  });

  test('leaving with an unsaved merge asks first', async () => {
    await openPreview();
    await pressButton('I have a dog.');
    await pressButton(/Merge with next card/);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('Save waits for the audio, then opens the set as a lesson and drops the photos', async () => {
    const { imageSet, photoStore } = await openPreview({ mediaStatus: 'pending' });
    await saveSet();
    await screen.findByText('Getting the sound ready…');

    imageSet.mediaStatus = 'ready';

    expect(await screen.findByRole('heading', { name: 'My pet' })).toBeOnTheScreen();
    expect(photoStore.fileNames.size).toBe(0);
  });

  test('a change of child while the audio is prepared cancels the save', async () => {
    const waitForCardSet = jest.spyOn(imageSetsApi, 'waitForCardSet');
    await openPreview({ mediaStatus: 'pending' });
    await saveSet();
    await screen.findByText('Getting the sound ready…');

    act(() => selectChild(null));

    await waitFor(() => expect(waitForCardSet.mock.lastCall[1].aborted).toBe(true));
    waitForCardSet.mockRestore();
  });

  test('a full disk is reported, and the cards stay', async () => {
    const { fileStore } = await openPreview();
    fileStore.onDownload = () => Promise.reject(new DiskFullError('clip.m4a'));

    await saveSet();

    expect(await screen.findByText(/free up some space/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I have a dog.' })).toBeOnTheScreen();
  });
});

describe('a 403 opens the Paywall', () => {
  beforeEach(async () => {
    await openPreview();
    await screen.findByText('Check your cards');
    apiServer.use(
      ...createSubscriptionHandlers('expired'),
      http.all(`${IMAGE_SET_URL}*`, () =>
        HttpResponse.json({ code: 'subscription_required', message: '' }, { status: 403 }),
      ),
    );
  });

  test('on saving the set', async () => {
    await saveSet();

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('on editing a card', async () => {
    await pressButton('I have a dog.');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('on deleting a card', async () => {
    await pressButton('I have a dog.');
    await pressButton('Delete card');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });
});

describe('a saved set', () => {
  async function openOptions() {
    const server = await openPreview();
    await saveSet();
    await screen.findByRole('heading', { name: 'My pet' });
    await pressButton('Back');
    await pressButton('Options for My pet');
    return server;
  }

  test('is renamed', async () => {
    await openOptions();

    await pressButton('Rename');
    await typeText('Name', ' Homework ');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Options for Homework' })).toBeOnTheScreen();
  });

  test('is deleted from the phone and from the server', async () => {
    const { deletedSecrets } = await openOptions();

    await pressButton('Delete set');
    await pressButton('Delete');

    expect(await screen.findByText('No card sets yet')).toBeOnTheScreen();
    await waitFor(() => expect(deletedSecrets).toEqual(['secret-1']));
  });
});
