import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { CameraDeniedError } from '@/services/photos/photoPicker';
import { useDraftStore } from '@/stores/imageSets/draft';
import { selectChild } from '@/stores/session';

import { apiServer } from '../../../../testing/apiServer';
import {
  createChildHandlers,
  createSubscriptionHandlers,
} from '../../../../testing/handlers/account';
import { NEW_IMAGES_ROUTE } from '../../../../testing/imageSets';
import { pressButton } from '../../../../testing/interactions';
import { renderApp } from '../../../../testing/renderApp';

async function choosePhotos(...uris) {
  const services = await renderApp({ routes: [NEW_IMAGES_ROUTE] });
  services.photoPicker.selectedUris = uris;
  await userEvent.press(await screen.findByRole('button', { name: 'Choose photos' }));
  await screen.findByText(/^[1-7] of 7$/);
  return services;
}

test('the eighth photo is refused with a message', async () => {
  await choosePhotos(...'abcdefgh');

  expect(screen.getByText(/up to 7 photos/)).toBeOnTheScreen();
  expect(await screen.findByText('7 of 7')).toBeOnTheScreen();
});

test('Add a page with seven photos says that seven is the limit', async () => {
  await choosePhotos(...'abcdefg');
  await screen.findByText('7 of 7');

  await pressButton('Add a page');

  expect(screen.getByText(/up to 7 photos/)).toBeOnTheScreen();
});

test('a photo taken while Android had ended the app is added after the restart', async () => {
  await renderApp({
    routes: [NEW_IMAGES_ROUTE],
    arrange: ({ photoPicker }) => photoPicker.pendingUris.push('camera-page'),
  });

  expect(await screen.findByText('1 of 7')).toBeOnTheScreen();
});

test('Generate waits for photos that the picker is still fetching', async () => {
  const { photoPicker } = await choosePhotos('a');
  const pickPhotos = jest.spyOn(photoPicker, 'pickPhotos').mockReturnValue(new Promise(() => {}));

  await pressButton('Add a page');
  await pressButton('Choose photos');

  await waitFor(() => expect(pickPhotos).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled());
});

test('a photo that cannot be converted is reported, and the others are kept', async () => {
  await choosePhotos('a', 'corrupt', 'b');

  expect(await screen.findByText('2 of 7')).toBeOnTheScreen();
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});

test("a photo converted after a change of child stays out of that child's draft", async () => {
  apiServer.use(...createChildHandlers({}, { id: 'mia' }));
  const { photoStore } = await choosePhotos('a');
  let finishImport;
  photoStore.importPhoto = () => new Promise((resolve) => (finishImport = resolve));
  await pressButton('Add a page');
  await pressButton('Take a photo');
  await screen.findByLabelText('Preparing photos');
  act(() => selectChild('mia'));
  await screen.findByRole('button', { name: 'Choose photos' });

  await act(async () => finishImport('camera-page'));

  expect(useDraftStore.getState().photos).toEqual([]);
});

test('a photo can be taken after others are chosen', async () => {
  await choosePhotos('a');

  await pressButton('Add a page');
  await pressButton('Take a photo');

  expect(await screen.findByText('2 of 7')).toBeOnTheScreen();
});

test('a denied camera offers the settings', async () => {
  const { photoPicker } = await renderApp({ routes: [NEW_IMAGES_ROUTE] });
  photoPicker.cameraError = new CameraDeniedError();

  await userEvent.press(await screen.findByRole('button', { name: 'Take a photo' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('photos are uploaded as reordered, without a removed one', async () => {
  const { photoUploader } = await choosePhotos('a', 'b', 'c');

  await pressButton('Remove page 1');
  await pressButton('Page 2');
  await pressButton('Earlier');
  await pressButton('Done');
  await pressButton('Generate');

  await screen.findByText('Check your cards');
  expect(photoUploader.uploads.map(({ uris }) => uris)).toEqual([['c', 'b']]);
});

test('offline, Generate says so and uploads nothing', async () => {
  const { photoUploader } = await choosePhotos('a');
  act(() => onlineManager.setOnline(false));

  await userEvent.press(screen.getByRole('button', { name: 'Generate' }));

  expect(screen.getByText('Offline, try later')).toBeOnTheScreen();
  expect(photoUploader.uploads).toEqual([]);
});

test('without a subscription, Generate opens the Paywall', async () => {
  apiServer.use(...createSubscriptionHandlers('none'));
  const { photoUploader } = await choosePhotos('a');

  await pressButton('Generate');

  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  expect(photoUploader.uploads).toEqual([]);
});
