import {
  choosePhotos,
  composePhotos,
  generateCards,
  openNewImages,
  openTab,
  PAGES,
  pressButton,
} from '../imageSets/helpers';
import { fetchCards } from '../lessons/helpers';
import { expect, test } from '../support/screenshots';

const IMAGE_SET_URL = /\/image-sets\/[\w-]+$/;

/** Answers reads of the set with the server's own response, changed by `getChanges`. */
function changeImageSet(page, getChanges) {
  return page.route(IMAGE_SET_URL, async (route) => {
    if (route.request().method() !== 'GET') return route.continue();
    const response = await route.fetch();
    const imageSet = await response.json();
    await route.fulfill({ response, json: { ...imageSet, ...getChanges(imageSet) } });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('choosing photos', async ({ page, context, browser, t, capture }) => {
  const photos = await composePhotos(browser, [PAGES.words, PAGES.dialogue]);
  await openNewImages(page);
  await capture('images-empty');

  await choosePhotos(page, photos);
  await page.getByText(t('imageSets.photos.count', { count: 2, max: 7 })).waitFor();
  await capture('images-photos');

  await pressButton(page, t('imageSets.pageNumber', { number: 2 }));
  await capture('images-order');
  await pressButton(page, t('common.done'));

  await pressButton(page, t('imageSets.photos.add'));
  await capture('images-source');
  await choosePhotos(page, [...photos, ...photos, photos[0]]);
  await page.getByText(t('imageSets.photos.count', { count: 7, max: 7 })).waitFor();
  await pressButton(page, t('imageSets.photos.add'));
  await page.getByText(t('imageSets.photos.limit', { max: 7 })).waitFor();
  await capture('images-limit');

  await context.setOffline(true);
  await pressButton(page, t('imageSets.photos.generate'));
  await page.getByText(t('common.offline')).waitFor();
  await capture('images-offline');
});

test('a photo that cannot be opened', async ({ page, t, capture }) => {
  await openNewImages(page);
  await choosePhotos(page, [{ name: 'page.png', mimeType: 'image/png', buffer: Buffer.from('?') }]);
  await page.getByText(t('imageSets.photos.unreadable')).scrollIntoViewIfNeeded();
  await capture('images-unreadable');
});

test('generation', async ({ page, browser, t, capture }) => {
  const upload = new Promise((resolve) => page.route('**/image-sets', resolve, { times: 1 }));
  let changes = { status: 'processing', error: null };
  await changeImageSet(page, ({ pages }) => ({
    ...changes,
    pages: ['ready', 'blank', 'pending'].map((status, index) => ({ ...pages[index], status })),
  }));
  await openNewImages(page);
  await generateCards(page, await composePhotos(browser, [PAGES.words, PAGES.blank, PAGES.word]));
  await capture('images-uploading');

  await (await upload).abort();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture('images-upload-offline');

  await pressButton(page, t('common.retry'));
  await page.getByText(t('imageSets.generation.pageStatus.blank')).waitFor();
  await capture('images-reading');

  await pressButton(page, t('common.back'));
  await capture('images-tab-running');

  changes = { status: 'failed', error: 'timeout' };
  await page.getByText(t('imageSets.failures.timeout.title')).waitFor();
  await capture('images-tab-failed');
  await pressButton(page, t('common.continue'));
  await capture('images-timeout');
});

test('no English', async ({ page, browser, t, capture }) => {
  await openNewImages(page);
  await generateCards(page, await composePhotos(browser, [PAGES.pinyin]));
  await page.getByRole('heading', { name: t('imageSets.failures.noEnglish.title') }).waitFor();
  await capture('images-no-english');
});

test('library match', async ({ page, browser, t, capture }) => {
  const cards = await fetchCards(await openNewImages(page));
  const lessonPage = cards.map(({ text }) => `<p>${text}</p>`).join('');
  await generateCards(page, await composePhotos(browser, [lessonPage]));
  await page.getByText(t('imageSets.preview.matchTitle')).waitFor();
  await capture('images-library-match');

  await pressButton(page, t('imageSets.preview.discard'));
  await capture('images-discard');
});

test('preview, editor and saved set', async ({ page, browser, t, capture }) => {
  await openNewImages(page);
  await generateCards(
    page,
    await composePhotos(browser, [PAGES.words, PAGES.dialogue, PAGES.blank]),
  );
  await page.getByRole('button', { name: 'rabbit' }).waitFor();
  await capture('images-preview');

  await pressButton(page, t('common.back'));
  await capture('images-tab-ready');
  await pressButton(page, t('imageSets.generation.check'));
  await page.getByRole('tab', { name: t('imageSets.pageNumber', { number: 2 }) }).click();
  await page.getByRole('button', { name: t('imageSets.preview.addCard') }).scrollIntoViewIfNeeded();
  await capture('images-preview-sentences');

  await pressButton(page, 'Is this your little dog?');
  await capture('images-editor');
  await page.route(/\/cards$/, (route) => route.abort(), { times: 1 });
  await pressButton(page, t('common.done'));
  await page.getByText(t('common.offline')).waitFor();
  await page.getByText(t('imageSets.editor.merge')).scrollIntoViewIfNeeded();
  await capture('images-editor-offline');
  await page.getByLabel(t('imageSets.editor.text')).fill('');
  await pressButton(page, t('common.done'));
  await page.getByText(t('imageSets.validation.textRequired')).scrollIntoViewIfNeeded();
  await capture('images-editor-invalid');
  await pressButton(page, t('imageSets.editor.delete'));
  await capture('images-editor-deletion');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));
  await capture('images-editor-discard');
  await pressButton(page, t('imageSets.editor.discard'));

  await pressButton(page, t('imageSets.preview.save'));
  await capture('images-save');
  await changeImageSet(page, () => ({ mediaStatus: 'ready', cardSet: null }));
  await pressButton(page, t('common.save'));
  await page.getByText(t('imageSets.save.audioFailed')).waitFor();
  await capture('images-save-failed');
  await changeImageSet(page, () => ({ mediaStatus: 'pending', cardSet: null }));
  await pressButton(page, t('common.save'));
  await capture('images-saving');
  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByRole('heading', { name: 'Unit 2 My pet' })).toBeVisible();
  await capture('images-lesson');

  await pressButton(page, /Is this your little dog/);
  await capture('images-practice');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('common.tabs.Preview'), exact: true }).click();
  await capture('home-image-set');
  await openTab(page);
  await page.getByText(t('imageSets.saved.deviceOnly')).evaluate((note) => note.scrollIntoView());
  await capture('images-saved-sets');
  await pressButton(page, t('imageSets.saved.options', { title: 'Unit 2 My pet' }));
  await capture('images-set-options');
  await pressButton(page, t('imageSets.saved.delete'));
  await capture('images-set-deletion');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('imageSets.saved.options', { title: 'Unit 2 My pet' }));
  await pressButton(page, t('imageSets.saved.rename'));
  await capture('images-set-rename');
});
