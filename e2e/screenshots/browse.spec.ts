import { callApi, openSignedIn } from '../account/helpers';
import { hideBarcodeFromCamera, showBarcodeToCamera } from '../browse/camera';
import { expect, test } from '../support/screenshots';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function openPicker(page, t) {
  const family = await openSignedIn(page);
  await pressButton(page, t('lessons.home.chooseTextbook'));
  return family;
}

test('textbook picker', async ({ page, t, capture }) => {
  await openPicker(page, t);
  const publisher = page.getByRole('button', { name: t('browse.textbookCount', { count: 12 }) });
  await publisher.waitFor();
  await capture('picker');

  await publisher.click();
  await page.getByText('Bamboo English 3A').waitFor();
  await capture('publisher');
});

test('scanner and typed ISBN', async ({ page, t, capture }) => {
  await openPicker(page, t);
  await showBarcodeToCamera(page, '6901234567892');
  await pressButton(page, t('browse.scan'));
  await page.getByText(t('browse.notBookBarcode')).waitFor();
  await capture('scan-not-a-book');

  await hideBarcodeFromCamera(page);
  await pressButton(page, t('browse.scanAgain'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('scan');

  await pressButton(page, t('browse.typeIsbn'));
  await page.getByRole('textbox').fill('9787107389246');
  await pressButton(page, t('browse.find'));
  await page.getByText(t('browse.isbnInvalid')).waitFor();
  await capture('isbn-invalid');

  await page.getByRole('textbox').fill('978-7-107-38924-5');
  await capture('isbn');

  await pressButton(page, t('browse.find'));
  await page.getByText(t('browse.notInLibrary')).waitFor();
  await capture('isbn-not-in-library');
});

test('editions that share an ISBN', async ({ page, t, capture }) => {
  const { token } = await openPicker(page, t);
  const editions = await Promise.all(
    ['myna-3a', 'bamboo-3a'].map((id) => callApi(token, 'GET', `/textbooks/${id}`)),
  );
  await page.route(/by-isbn/, (route) => route.fulfill({ json: editions }));
  await pressButton(page, t('browse.typeIsbn'));
  await page.getByRole('textbox').fill(editions[0].isbn);
  await pressButton(page, t('browse.find'));
  await page.getByText(t('browse.severalEditions')).waitFor();
  await capture('isbn-editions');
});
