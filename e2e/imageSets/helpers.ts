import { openSignedIn } from '../account/helpers';

const PAGE_STYLE = `body { margin: 0; padding: 70px; background: #fdf9ef; font: 44px/1.9 "Liberation Sans", "Noto Sans CJK SC" }
  h1 { margin: 0 0 20px; font-size: 64px; color: #1660a8 } p { margin: 0 }`;

export const PAGES = {
  words: '<h1>Unit 2 My pet</h1><p>dog /dɒɡ/ 小狗 p.12</p><p>rabbit</p><p>ice cream</p>',
  dialogue: `<h1>Let's talk</h1><p>Amy: Is this your little dog?</p>
    <p>Tom: Yes, it likes to run and jump.</p><p>Amy: It can ___ very fast.</p>`,
  word: '<p>pencil</p>',
  blank: '',
  pinyin: '<p>mā ma ài wǒ</p><p>tiān shàng yǒu bái yún</p>',
};

/** Renders each HTML fragment as a printed page, and returns the files of their photos. */
export async function composePhotos(browser, fragments) {
  const page = await browser.newPage({
    viewport: { width: 1100, height: 1400 },
    deviceScaleFactor: 1.5,
  });
  const photos = [];
  for (const [index, fragment] of fragments.entries()) {
    await page.setContent(`<style>${PAGE_STYLE}</style>${fragment}`);
    photos.push({
      name: `page-${index}.png`,
      mimeType: 'image/png',
      buffer: await page.screenshot(),
    });
  }
  await page.close();
  return photos;
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

export async function openTab(page) {
  await page.getByRole('tab', { name: /New Images|新图片/ }).click();
}

export async function openNewImages(page, options = {}) {
  const family = await openSignedIn(page, options);
  await openTab(page);
  return family;
}

/** Picks `photos` from the empty tab, in either language. */
export async function choosePhotos(page, photos) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^(Choose photos|从相册选择)$/);
  await (await chooser).setFiles(photos);
}

export async function generateCards(page, photos) {
  await choosePhotos(page, photos);
  await pressButton(page, /^(Generate|生成卡片)$/);
}
