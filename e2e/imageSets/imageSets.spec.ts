import { reconnect, restartOffline } from '../lessons/helpers';
import { checkUnit } from '../practice/helpers';
import { expect, test } from '../support/test';
import {
  choosePhotos,
  composePhotos,
  generateCards,
  openNewImages,
  openTab,
  PAGES,
  pressButton,
} from './helpers';

test('acceptance 9: with 8 photos selected, the picker refuses the eighth', async ({
  page,
  browser,
}) => {
  const [photo] = await composePhotos(browser, [PAGES.word]);
  await openNewImages(page);

  await choosePhotos(page, Array(8).fill(photo));

  await expect(page.getByText(/You can add up to 7 photos/)).toBeVisible();
  await expect(page.getByText('7 of 7')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Page \d$/ })).toHaveCount(7);
});

test('acceptance 10: offline, Generate shows the offline message and creates no set', async ({
  page,
  context,
  browser,
}) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openNewImages(page);
  await choosePhotos(page, await composePhotos(browser, [PAGES.word]));
  await expect(page.getByText('1 of 7')).toBeVisible();

  await context.setOffline(true);
  await pressButton(page, 'Generate');

  await expect(page.getByText('Offline, try later')).toBeVisible();
  await context.setOffline(false);
  await page.reload();
  await openTab(page);
  await expect(page.getByRole('button', { name: 'Generate' })).toBeVisible();
  await expect(page.getByText('No card sets yet')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('/image-sets'))).toEqual([]);
});

test('a photo becomes a corrected card that is practised offline and comes up for review', async ({
  page,
  browser,
}) => {
  await openNewImages(page);
  await generateCards(page, await composePhotos(browser, [PAGES.word, PAGES.blank]));
  await expect(page.getByText('No English was found on page 2.')).toBeVisible();

  await pressButton(page, 'pencil');
  await page.getByLabel('English').fill('new pencil');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save cards');
  await page.getByLabel('Name').fill('Tonight');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Tonight' })).toBeVisible();

  await restartOffline(page);
  await expect(page.getByText('Tonight')).toBeVisible();
  await pressButton(page, /^(Start|Keep) reading$/);
  await pressButton(page, /^new pencil/);
  await pressButton(page, 'Listen');
  await expect(page.getByText('Now you say it!')).toBeVisible();
  await checkUnit(page);

  await page.reload();
  await page.getByRole('tab', { name: /Review/ }).click();
  await expect(page.getByRole('button', { name: /^new pencil/ })).toContainText('Tonight');
});

test('a set deleted offline is deleted from the server on reconnecting', async ({
  page,
  browser,
}) => {
  await openNewImages(page);
  await generateCards(page, await composePhotos(browser, [PAGES.words]));
  await pressButton(page, 'Save cards');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Unit 2 My pet' })).toBeVisible();
  await restartOffline(page);
  await openTab(page);

  await pressButton(page, 'Options for Unit 2 My pet');
  await pressButton(page, 'Delete set');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No card sets yet')).toBeVisible();
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await reconnect(page);

  expect((await deletion).status()).toBe(204);
});

test('generation survives a restart during the upload', async ({ page, browser }) => {
  const isUploadStarted = new Promise((resolve) =>
    page.route('**/image-sets', resolve, { times: 1 }),
  );
  await openNewImages(page);
  await generateCards(page, await composePhotos(browser, [PAGES.words]));
  await isUploadStarted;

  await page.reload();
  await openTab(page);
  await pressButton(page, 'Check cards');

  await expect(page.getByRole('button', { name: 'dog' })).toContainText('小狗');
  await expect(page.getByRole('button', { name: 'rabbit' })).toContainText('兔');
});

test('a page of pinyin gives "No English text found"', async ({ page, browser }) => {
  await openNewImages(page);

  await generateCards(page, await composePhotos(browser, [PAGES.pinyin]));

  await expect(page.getByRole('heading', { name: 'No English text found' })).toBeVisible();
});
