import { callApi } from '../account/helpers';
import { expect, test } from '../support/test';
import {
  countPlays,
  openRenderedLesson,
  readPlayedNames,
  traceAudio,
  warmUpMicrophone,
} from './helpers';

/** Opens an activity of the first lesson, and returns its clips by card name, such as `w1`. */
async function openActivity(page, name) {
  await traceAudio(page);
  const { token } = await openRenderedLesson(page);
  await warmUpMicrophone(page);
  await page.getByRole('button', { name }).click();
  await page.getByRole('radio', { name: 'Normal' }).click();
  const { cards } = await callApi(token, 'GET', '/cards?lessonId=myna-3a-1a');
  return Object.fromEntries(cards.map(({ id, audio }) => [id.split('.')[1], audio.female]));
}

test("role-play records the child's lines and plays the whole conversation back", async ({
  page,
}) => {
  const clips = await openActivity(page, 'Role-play');

  await page.getByRole('button', { name: 'Be Mia' }).click();

  await expect(page.getByRole('button', { name: 'Play it all' })).toBeVisible({ timeout: 90_000 });
  expect(await readPlayedNames(page, clips)).toEqual([
    's1',
    'cue',
    's3',
    'cue',
    's1',
    'recording',
    's3',
    'recording',
  ]);
});

test('hands-free reading goes on by itself, and the child then marks the cards', async ({
  page,
}) => {
  const clips = await openActivity(page, 'Hands-free');

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByText('Card 2 of 10')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page
    .getByRole('radiogroup', { name: 'apple' })
    .getByRole('radio', { name: 'Checked' })
    .click();
  await page.getByRole('button', { name: 'Done' }).click();

  expect((await readPlayedNames(page, clips)).slice(0, 3)).toEqual(['w1', 'cue', 'recording']);
  await expect(page.getByRole('button', { name: /^apple/ }).getByLabel('Checked')).toBeVisible();
});

test('dictation says each word twice, then shows the answers with their Chinese', async ({
  page,
}) => {
  const clips = await openActivity(page, 'Dictation');

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  for (const number of [1, 2, 3, 4]) {
    await expect.poll(() => countPlays(page)).toBe(2 * number);
    await page.getByRole('button', { name: 'Next' }).click();
  }
  await page
    .getByRole('radiogroup', { name: 'friend' })
    .getByRole('radio', { name: 'Wrong' })
    .click();

  await expect(page.getByText('朋友', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('3 of 4 right')).toBeVisible();
  expect(await readPlayedNames(page, clips)).toEqual([
    'w1',
    'w1',
    'w2',
    'w2',
    'w3',
    'w3',
    'w4',
    'w4',
  ]);
});
