import { openSignedIn } from '../account/helpers';
import { hideBarcodeFromCamera, showBarcodeToCamera } from '../browse/camera';
import { expect, test } from '../support/screenshots';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function openPicker(page, t) {
  await openSignedIn(page);
  await pressButton(page, t('lessons.home.chooseTextbook'));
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
  await pressButton(page, t('common.retry'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('scan');

  await pressButton(page, t('browse.typeIsbn'));
  await page.getByRole('textbox').fill('978-7-107-38924-5');
  await capture('isbn');

  await pressButton(page, t('browse.find'));
  await page.getByText(t('browse.notInLibrary')).waitFor();
  await capture('isbn-not-in-library');
});
