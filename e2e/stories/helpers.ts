import { expect } from '@playwright/test';

export const STORY_TITLE = 'The Fox and the Grapes';
export const SCENE_COUNT = 4;

/** Taps the button whose whole label is `name`. */
export async function tapButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openStoriesTab(page) {
  await page.getByRole('tab', { name: /^(Stories|故事)$/ }).click();
}

/** Finds a story by its English title from the Stories tab and taps it, in either language. */
export async function openStory(page, title = STORY_TITLE) {
  await tapButton(page, /^(Search|搜索)$/);
  await page.getByRole('textbox').fill(title);
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Records the microphone's test phrase, in either language. */
export async function recordPhrase(page) {
  await tapButton(page, /^(My turn|我来讲)$/);
  await expect(page.getByRole('toolbar').getByText(/^0:0[2-9]$/)).toBeVisible();
  await tapButton(page, /^(Stop|停止)$/);
}

/** Waits until the subtitles highlight a word, which shows that the narration is advancing. */
export async function waitForHighlight(page) {
  await expect(page.getByTestId('subtitles').getByTestId('current-word')).toBeVisible();
}
