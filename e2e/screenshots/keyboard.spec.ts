import {
  createEmailAddress,
  createFamily,
  openAsFamily,
  openMeTab,
  openSignedIn,
  passParentCheck,
} from '../account/helpers';
import { composePhotos, generateCards, openNewImages, PAGES } from '../imageSets/helpers';
import { openStoriesTab, tapButton } from '../stories/helpers';
import { getAppUrl } from '../support/environment';
import { expect, test as screenshotTest } from '../support/screenshots';

const KEYBOARD_HEIGHT = 260;

/**
 * `captureField(name, field)` captures a form as it is laid out above a keyboard. Chromium has
 * none, so the viewport loses its height, as `KeyboardAvoidingView` does on a phone.
 */
const test = screenshotTest.extend({
  captureField: async ({ page, viewport, capture }, provide) => {
    await provide(async (name, field) => {
      await field.focus();
      await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
      await capture(`keyboard-${name}`, () => field.scrollIntoViewIfNeeded());
      await expect.soft(field, name).toBeInViewport({ ratio: 0.95 });
      await page.setViewportSize(viewport);
    });
  },
});

function getFields(page) {
  return page.getByRole('textbox').filter({ visible: true });
}

test('sign-in with the keyboard', async ({ page, t, captureField }) => {
  await page.goto(getAppUrl());
  await getFields(page).fill(createEmailAddress());
  await captureField('sign-in', getFields(page));

  await tapButton(page, t('account.signIn.sendCode'));
  await captureField('sign-in-code', page.locator('[autocomplete="one-time-code"]'));
});

test('a new child with the keyboard', async ({ page, t, captureField }) => {
  await openAsFamily(page, await createFamily());
  await openMeTab(page);
  await tapButton(page, t('me.switchChild'));
  await tapButton(page, new RegExp(t('account.child.add')));
  await passParentCheck(page);
  await captureField('child', getFields(page));
});

test('ISBN entry with the keyboard', async ({ page, t, captureField }) => {
  await openSignedIn(page);
  await tapButton(page, t('lessons.home.chooseTextbook'));
  await tapButton(page, t('browse.typeIsbn'));
  await captureField('isbn', getFields(page));
});

test('the parent check and feedback with the keyboard', async ({ page, t, captureField }) => {
  await openSignedIn(page);
  await openMeTab(page);
  await tapButton(page, new RegExp(`^${t('me.feedback.title')}`));
  await captureField('parent-check', getFields(page));

  await passParentCheck(page);
  await captureField('feedback', page.getByLabel(t('me.feedback.message')));
});

test('story search with the keyboard', async ({ page, t, captureField }) => {
  await openSignedIn(page);
  await openStoriesTab(page);
  await tapButton(page, t('stories.search.title'));
  await getFields(page).fill('fox');
  await captureField('story-search', getFields(page));
});

test('a card and a title with the keyboard', async ({ page, browser, t, captureField }) => {
  await openNewImages(page);
  await generateCards(page, await composePhotos(browser, [PAGES.words]));
  await tapButton(page, /rabbit/);
  await captureField('card', page.getByLabel(t('imageSets.editor.text')));

  await tapButton(page, t('common.back'));
  await tapButton(page, t('imageSets.preview.save'));
  await captureField('set-title', getFields(page));
});
