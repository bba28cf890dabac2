import { openAsFamily } from '../account/helpers';
import { checkUnit } from '../practice/helpers';
import { expect, test } from '../support/test';
import {
  openCard,
  openLesson,
  openNextLesson,
  reconnect,
  restartOffline,
  syncRecords,
} from './helpers';

async function fetchCheckedCardIds(family) {
  const records = await syncRecords(family);
  return records.filter(({ type }) => type === 'cardCheck').map(({ cardId }) => cardId);
}

test('a cold start offline plays and records a downloaded lesson, and syncs it later', async ({
  page,
}) => {
  const family = await openLesson(page);
  await expect(page.getByRole('button', { name: 'Downloaded' })).toBeVisible();
  await restartOffline(page);

  await openNextLesson(page);
  await openCard(page, 'apple');
  await page.getByRole('button', { name: 'Listen', exact: true }).click();
  await expect(page.getByText('Now you say it!')).toBeVisible();
  await checkUnit(page);
  await page.reload();
  await expect(page.getByText('1 of 10 cards')).toBeVisible();
  expect(await fetchCheckedCardIds(family)).toEqual([]);

  await reconnect(page);
  await expect.poll(() => fetchCheckedCardIds(family)).toEqual(['myna-3a-1a.w1']);
});

test('a new phone gets the progress back', async ({ page, browser }) => {
  const family = await openLesson(page);
  await openCard(page, 'apple');
  await checkUnit(page);
  await expect.poll(() => fetchCheckedCardIds(family)).toHaveLength(1);

  const newPhone = await browser.newPage();
  await openAsFamily(newPhone, family);

  await expect(newPhone.getByText('1 of 10 cards')).toBeVisible();
  await expect(newPhone.getByText('1 day')).toBeVisible();
  await newPhone.close();
});
