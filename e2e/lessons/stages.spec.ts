import { createFamily, openAsFamily } from '../account/helpers';
import { checkUnit, recordAttempt } from '../practice/helpers';
import { expect, test } from '../support/test';
import {
  createCheck,
  createReviewItem,
  createStudiedLesson,
  fetchCards,
  getDayStart,
  openCard,
  openLesson,
  openTextbook,
  syncRecords,
  TEXTBOOK_ID,
} from './helpers';

const HOUR_MS = 3_600_000;

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function finishPractice(page, celebrationTitle = undefined) {
  await clickButton(page, 'Done');
  if (!celebrationTitle) return;
  await expect(page.getByRole('heading', { name: celebrationTitle })).toBeVisible();
  await clickButton(page, 'Hooray!');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function restartOnDay(page, dayOffset) {
  await page.clock.setSystemTime(getDayStart(dayOffset).getTime() + 8 * HOUR_MS);
  await page.reload();
}

async function fetchRecord(family, type, cardId = undefined) {
  const records = await syncRecords(family);
  return records.find((record) => record.type === type && record.cardId === cardId);
}

test('acceptance 2: without a subscription, tapping a lesson card opens the Paywall', async ({
  page,
}) => {
  await openLesson(page, { subscription: 'none' });

  await openCard(page, 'apple');

  await expect(page.getByRole('button', { name: 'Start 7-day free trial' })).toBeVisible();
});

test('acceptance 7: checking every card shows the review badge and makes the cards due tomorrow', async ({
  page,
}) => {
  const cards = await fetchCards(await openLesson(page));
  await clickButton(page, 'Start');
  // A paragraph is previewed sentence by sentence.
  const unitCount = cards.flatMap((card) =>
    card.kind === 'paragraph' ? card.sentences : card,
  ).length;
  for (let index = 0; index < unitCount; index += 1) await checkUnit(page);
  await finishPractice(page, 'Every card is checked!');

  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Hello!/ })).toContainText('Review');

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Review', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unit 1 · Hello!' })).toHaveCount(cards.length);
});

test('acceptance 8: a Review card marked again is due the next day with one more lapse', async ({
  page,
}) => {
  const family = await createFamily({ textbookId: TEXTBOOK_ID });
  const cards = await fetchCards(family);
  await syncRecords(family, createStudiedLesson(cards, 'review', { intervalDays: 7, lapses: 2 }));
  await openAsFamily(page, family);
  await page.getByRole('tab', { name: 'Review', exact: true }).click();
  await clickButton(page, 'Start review');

  await recordAttempt(page);
  await clickButton(page, 'Again');

  await expect
    .poll(() => fetchRecord(family, 'reviewItem', cards[0].id))
    .toMatchObject({
      intervalDays: 1,
      lapses: 3,
      dueAt: getDayStart(1).toISOString().replace('.000', ''),
    });
});

test('a lesson goes from preview to mastered over four days', async ({ page }) => {
  // Another device has finished every card but the last, which is a grammar card.
  const family = await createFamily({ textbookId: TEXTBOOK_ID });
  const cards = await fetchCards(family);
  await syncRecords(
    family,
    cards
      .slice(0, -1)
      .flatMap((card) => [
        createCheck(card),
        createCheck(card, 'consolidate'),
        createReviewItem(card, { dayOffset: 15, intervalDays: 15, passCount: 2 }),
      ]),
  );
  await openAsFamily(page, family);

  await test.step('day 0: preview', async () => {
    await openTextbook(page);
    await page.getByRole('button', { name: /^Hello!/ }).click();
    await clickButton(page, 'Continue');
    await checkUnit(page);
    await finishPractice(page, 'Every card is checked!');
  });

  await test.step('day 1: first review', async () => {
    await restartOnDay(page, 1);
    await page.getByRole('button', { name: '1 card to review' }).click();
    await checkUnit(page);
    await finishPractice(page);
    await expect(page.getByText('2 days')).toBeVisible();
  });

  await test.step('day 3: second review', async () => {
    await restartOnDay(page, 3);
    await page.getByRole('button', { name: '1 card to review' }).click();
    await checkUnit(page);
    await finishPractice(page, 'You remembered it all!');
  });

  await test.step('day 3: consolidate', async () => {
    await openTextbook(page);
    await page.getByRole('button', { name: /^Hello!/ }).click();
    await clickButton(page, 'Recite from memory');
    await checkUnit(page);
    await finishPractice(page, 'Lesson mastered!');
  });

  await expect
    .poll(() => fetchRecord(family, 'lessonProgress'))
    .toMatchObject({ stage: 'mastered' });
});
