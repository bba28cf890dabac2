import { startFakeApi } from '../../dev/stack/fakeApi';
import { stopProcess } from '../../dev/stack/processes';
import { findFreePort } from '../../dev/stack/testStack';
import { openAsFamily } from '../account/helpers';
import { choosePhotos, composePhotos, openTab, PAGES } from '../imageSets/helpers';
import { getAppUrl } from '../support/environment';
import { expect, test } from '../support/test';

let fakeApi;
let apiUrl;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const port = await findFreePort();
  apiUrl = `http://127.0.0.1:${port}`;
  await new Promise((resolve) => {
    fakeApi = startFakeApi('127.0.0.1', port, (line) => line.includes('running on') && resolve());
  });
});

test.afterAll(() => stopProcess(fakeApi));

test.beforeEach(async ({ page, request }) => {
  await setSwitches(request, {});
  const response = await request.post(`${apiUrl}/children`, {
    data: { nickname: 'Lele', grade: 3 },
  });
  const family = { token: 'fake', accountId: 'fake', childId: (await response.json()).id };
  await openAsFamily(page, family, getAppUrl(apiUrl));
  await page.getByRole('button', { name: 'Choose your textbook' }).waitFor();
});

function setSwitches(request, switches) {
  return request.put(`${apiUrl}/switches`, { data: switches, failOnStatusCode: true });
}

function openTextbookPicker(page) {
  return page.getByRole('button', { name: 'Choose your textbook' }).click();
}

test('a 401 returns to Sign-in', async ({ page, request }) => {
  await setSwitches(request, { errorStatus: 401, pathPrefix: '/publishers' });

  await openTextbookPicker(page);

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('a 500 offers a retry and keeps the session', async ({ page, request }) => {
  await setSwitches(request, { errorStatus: 500 });
  await openTextbookPicker(page);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await setSwitches(request, {});

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Sample Books')).toBeVisible();
});

test('a dropped connection shows the offline message', async ({ page, request }) => {
  await setSwitches(request, { isOffline: true });

  await openTextbookPicker(page);

  await expect(page.getByText('Offline, try later')).toBeVisible();
});

test('a timeout shows the offline message and keeps the session', async ({ page, request }) => {
  await setSwitches(request, { delayMs: 17_000, pathPrefix: '/publishers' });

  await openTextbookPicker(page);

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('Offline, try later')).toBeVisible();
});

test('a 403 on Generate opens the Paywall', async ({ page, browser, request }) => {
  await setSwitches(request, { errorStatus: 403, pathPrefix: '/image-sets' });
  await openTab(page);
  await choosePhotos(page, await composePhotos(browser, [PAGES.word]));

  await page.getByRole('button', { name: 'Generate' }).click();

  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
});
