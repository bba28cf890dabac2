import { openSignedIn } from '../account/helpers';
import { expect, test } from '../support/test';
import { showBarcodeToCamera } from './camera';

async function scanBarcode(page, code) {
  await openSignedIn(page);
  await showBarcodeToCamera(page, code);
  await page.getByRole('button', { name: 'Choose your textbook' }).click();
  await page.getByRole('button', { name: 'Scan' }).click();
}

test('acceptance 3: scanning the barcode of a library book opens its contents', async ({
  page,
}) => {
  await scanBarcode(page, '9799000003012');

  await expect(page.getByRole('heading', { name: 'Myna English 3A' })).toBeVisible();
  await expect(page.getByRole('button', { name: /My schoolbag/ })).toBeVisible();
});

test('acceptance 4: an unknown valid ISBN offers New Images', async ({ page }) => {
  await scanBarcode(page, '9787107389245');

  await expect(page.getByText('Not in library yet — try New Images')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'New Images' }).click();

  await expect(page.getByRole('tab', { name: 'New Images', selected: true })).toBeVisible();
});
