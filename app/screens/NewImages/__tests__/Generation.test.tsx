import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { http, HttpResponse } from 'msw';

import * as imageSetsApi from '@/api/imageSets';
import { GENERATION_TIMEOUT_MS } from '@/domain/imageSets/generation';

import { apiServer } from '../../../../testing/apiServer';
import { IMAGE_SET_URL, IMAGE_SETS_URL } from '../../../../testing/handlers/imageSets';
import { renderDraft, serveImageSet } from '../../../../testing/imageSets';
import { pressButton } from '../../../../testing/interactions';

const PROCESSING = { status: 'processing', pages: [{ status: 'pending', photoUrl: '/photo' }] };

const createErrorResponse = (status, code) => HttpResponse.json({ code }, { status });

test('polling finds the finished set when the socket is down', async () => {
  const { imageSet } = serveImageSet(PROCESSING);
  await renderDraft();
  await screen.findByLabelText('Reading');

  imageSet.status = 'ready';

  expect(await screen.findByText('Check your cards')).toBeOnTheScreen();
});

test('the tab leads back to a generation in progress', async () => {
  serveImageSet(PROCESSING);
  await renderDraft();

  await pressButton('Back');
  await pressButton('See progress');

  expect(await screen.findByText('Reading your pages…')).toBeOnTheScreen();
});

test('after 90 s the set fails, and Try again finishes it without another upload', async () => {
  serveImageSet(PROCESSING);
  const { photoUploader } = await renderDraft({
    startedAt: Date.now() - GENERATION_TIMEOUT_MS + 200,
  });
  await screen.findByText('That took too long');

  await pressButton('Try again');

  expect(await screen.findByText('Check your cards')).toBeOnTheScreen();
  expect(photoUploader.uploads).toEqual([]);
});

test('a set that finished while the app was closed is not shown as timed out', async () => {
  await renderDraft({ startedAt: Date.now() - 2 * GENERATION_TIMEOUT_MS });

  expect(await screen.findByText('Check your cards')).toBeOnTheScreen();
});

test('an interrupted upload is repeated with the same idempotency key', async () => {
  apiServer.use(http.post(IMAGE_SETS_URL, () => HttpResponse.error(), { once: true }));
  const { photoUploader } = await renderDraft({ credentials: null, idempotencyKey: 'key-1' });

  await pressButton('Try again');

  await screen.findByText('Check your cards');
  expect(photoUploader.uploads.map((upload) => upload.idempotencyKey)).toEqual(['key-1', 'key-1']);
});

test.each([
  [413, 'photo_too_large', 'A photo is too large'],
  [422, 'invalid_photo', 'A photo could not be read'],
  [429, 'rate_limited', 'That is a lot of pages!'],
  [500, 'internal_error', 'The cards could not be made'],
])('an upload refused with %i names its cause', async (status, code, title) => {
  apiServer.use(http.post(IMAGE_SETS_URL, () => createErrorResponse(status, code)));

  await renderDraft({ credentials: null });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('an upload that times out is not reported as offline', async () => {
  const error = new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
  jest.spyOn(imageSetsApi, 'postPhotos').mockRejectedValueOnce(error);

  await renderDraft({ credentials: null });

  expect(await screen.findByText('That took too long')).toBeOnTheScreen();
});

test('an upload refused with 403 opens the Paywall', async () => {
  apiServer.use(http.post(IMAGE_SETS_URL, () => createErrorResponse(403, 'subscription_required')));

  await renderDraft({ credentials: null });

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('a purged photo is reported before the upload', async () => {
  await renderDraft({ credentials: null, photos: ['purged'] });

  expect(await screen.findByText('A photo is no longer on this phone')).toBeOnTheScreen();
});

test('after "No English text found", changing photos deletes the set and keeps the photos', async () => {
  const { deletedSecrets } = serveImageSet();
  apiServer.use(http.get(IMAGE_SET_URL, () => createErrorResponse(422, 'no_english_text')));
  await renderDraft();
  await screen.findByText('No English text found');

  await pressButton('Change photos');

  expect(await screen.findByText('1 of 7')).toBeOnTheScreen();
  await waitFor(() => expect(deletedSecrets).toEqual(['secret-1']));
});

test('an expired set is uploaded again from the kept photos', async () => {
  apiServer.use(http.get(IMAGE_SET_URL, () => createErrorResponse(404, 'not_found')));
  const { photoUploader } = await renderDraft();

  await pressButton('Try again');

  await waitFor(() => expect(photoUploader.uploads).toHaveLength(1));
});
