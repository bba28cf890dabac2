import {
  createEmailAddress,
  openAccountPage,
  openMeTab,
  openSignedIn,
  passParentCheck,
} from '../account/helpers';
import { openNextLesson, openTextbook, TEXTBOOK_ID } from '../lessons/helpers';
import { openStoriesTab, openStory, tapButton } from '../stories/helpers';
import { getApiUrl, getAppUrl } from '../support/environment';
import { expect, test } from '../support/screenshots';

function tapRow(page, title) {
  return tapButton(page, new RegExp(`^${title}`));
}

function waitForText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

function matchApiPath(pattern) {
  return new RegExp(`^${getApiUrl()}${pattern}(\\?|$)`);
}

async function openPicker(page, t) {
  await tapButton(page, t('lessons.home.chooseTextbook'));
}

async function openPublisher(page, t) {
  await openPicker(page, t);
  await page.getByRole('button', { name: t('browse.textbookCount', { count: 12 }) }).click();
}

async function openNewTextbook(page, t) {
  await openPublisher(page, t);
  await tapRow(page, 'Bamboo English 3A');
}

async function openFirstLesson(page) {
  await openTextbook(page);
  await tapRow(page, 'Hello!');
}

async function openStoryPlayer(page) {
  await openStoriesTab(page);
  await openStory(page);
}

/** Screens that depend on a request: its path, how to open the screen, and the child's textbook. */
const SCREENS = {
  home: { path: '/lessons', textbookId: TEXTBOOK_ID, open: () => {} },
  picker: { path: '/publishers', open: openPicker },
  publisher: { path: '/textbooks', open: openPublisher },
  textbook: { path: '/textbooks/bamboo-3a', open: openNewTextbook },
  lesson: { path: '/cards', textbookId: TEXTBOOK_ID, open: openNextLesson },
  review: {
    path: '/progress/sync',
    open: (page, t) =>
      page.getByRole('tab', { name: t('common.tabs.Review'), exact: true }).click(),
  },
  'stories-tab': { path: '/(books|daily-pick)', open: openStoriesTab },
  'stories-book': {
    path: '/stories',
    open: async (page) => {
      await openStoriesTab(page);
      await tapRow(page, '(Best-Loved Fables|伊索寓言精选)');
    },
  },
  'stories-search': {
    path: '/stories',
    open: async (page, t) => {
      await openStoriesTab(page);
      await tapButton(page, t('stories.search.title'));
    },
  },
  'story-player': { path: '/stories/fox-and-grapes', open: openStoryPlayer },
  children: {
    path: '/children',
    open: async (page, t) => {
      await openMeTab(page);
      await tapButton(page, t('me.switchChild'));
    },
  },
  subscription: {
    path: '/subscription',
    open: async (page, t) => {
      await openMeTab(page);
      await tapRow(page, t('subscription.title'));
      await passParentCheck(page);
    },
  },
  account: { path: '/passkeys', open: openAccountPage },
};

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

for (const [name, { path, textbookId, open }] of Object.entries(SCREENS)) {
  test(`${name} loading, offline and failing`, async ({ page, t, capture }) => {
    const heldRoutes = [];
    await page.route(matchApiPath(path), (route) => heldRoutes.push(route));
    await openSignedIn(page, { textbookId });
    await open(page, t);
    await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
    await capture(`${name}-loading`);

    await page.route(matchApiPath(path), (route) => route.abort());
    await Promise.all(heldRoutes.map((route) => route.abort()));
    const retryButton = page.getByRole('button', { name: t('common.retry') });
    await retryButton.scrollIntoViewIfNeeded();
    await capture(`${name}-offline`);

    await page.route(matchApiPath(path), (route) => route.fulfill({ status: 500, json: {} }));
    await retryButton.click();
    await waitForText(page, t('common.error'));
    await retryButton.scrollIntoViewIfNeeded();
    await capture(`${name}-error`);
  });
}

const NOT_FOUND = { status: 404, json: { code: 'not_found', message: '' } };
const NO_CARDS = { cards: [], passages: [], words: [], mediaStatus: 'ready', contentVersion: '' };

/** The name of the state, the screen, the response that empties it, and the key of its title. */
const EMPTY_STATES = [
  ['picker-empty', SCREENS.picker, { json: [] }, 'browse.noTextbooks'],
  ['publisher-empty', SCREENS.publisher, { json: [] }, 'browse.noTextbooks'],
  [
    'textbook-empty',
    { ...SCREENS.textbook, path: '/lessons' },
    { json: [] },
    'lessons.textbook.emptyTitle',
  ],
  ['textbook-removed', SCREENS.textbook, NOT_FOUND, 'lessons.textbook.missingTitle'],
  [
    'lesson-empty',
    { ...SCREENS.lesson, open: openFirstLesson },
    { json: NO_CARDS },
    'lessons.lesson.emptyTitle',
  ],
  ['lesson-removed', SCREENS.lesson, NOT_FOUND, 'lessons.lesson.missingTitle'],
  ['story-player-removed', SCREENS['story-player'], NOT_FOUND, 'stories.player.removed'],
];

for (const [name, { path, textbookId, open }, response, titleKey] of EMPTY_STATES) {
  test(name, async ({ page, t, capture }) => {
    await page.route(matchApiPath(path), (route) => route.fulfill(response));
    await openSignedIn(page, { textbookId });
    await open(page, t);
    await page
      .getByText(t(titleKey))
      .evaluate((title) => title.scrollIntoView({ block: 'center' }));
    await capture(name);
  });
}

test('an empty story library', async ({ page, t, capture }) => {
  await page.route(matchApiPath('/daily-pick'), (route) => route.fulfill(NOT_FOUND));
  await page.route(matchApiPath('/books'), (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openSignedIn(page);
  await openStoriesTab(page);
  await waitForText(page, t('stories.empty.library'));
  await capture('stories-tab-empty');
});

test('sign-in with a wrong address and offline', async ({ page, t, capture }) => {
  await page.goto(getAppUrl());
  await tapButton(page, t('account.signIn.sendCode'));
  await waitForText(page, t('account.invalidEmail'));
  await capture('sign-in-invalid');

  await page.route(matchApiPath('/auth/code'), (route) => route.abort());
  await page.getByRole('textbox').fill(createEmailAddress());
  await tapButton(page, t('account.signIn.sendCode'));
  await waitForText(page, t('common.offline'));
  await capture('sign-in-offline');
});

test('feedback offline', async ({ page, t, capture }) => {
  await page.route(matchApiPath('/feedback'), (route) => route.abort());
  await openSignedIn(page);
  await openMeTab(page);
  await tapRow(page, t('me.feedback.title'));
  await passParentCheck(page);
  await page.getByLabel(t('me.feedback.message')).fill('More stories, please');
  await tapButton(page, t('me.feedback.send'));
  await waitForText(page, t('me.feedback.queued.title'));
  await capture('feedback-offline');
});

test('ISBN lookup loading and offline', async ({ page, t, capture }) => {
  const heldRoute = new Promise((resolve) => page.route(/by-isbn|isbn=/, resolve));
  await openSignedIn(page);
  await openPicker(page, t);
  await tapButton(page, t('browse.typeIsbn'));
  await page.getByRole('textbox').fill('9787107389245');
  await tapButton(page, t('browse.find'));
  await capture('isbn-loading');

  await (await heldRoute).abort();
  await waitForText(page, t('common.offline'));
  await capture('isbn-offline');
});

test('a rendering error', async ({ page, t, capture }) => {
  await page.route(matchApiPath('/books'), (route) =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await openSignedIn(page);
  await openStoriesTab(page);
  await waitForText(page, t('common.crashHelp'));
  await capture('crash');
});
