import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { createRecording } from '@/hooks/useRecordings';
import { useFeedbackQueue } from '@/stores/feedbackQueue';
import { useDraftStore } from '@/stores/imageSets/draft';
import { addPracticeTime, markCard } from '@/stores/progress/actions';
import { addRecording } from '@/stores/recordings';
import { useReminderStore } from '@/stores/reminder';
import { useSavedImageSetsStore } from '@/stores/savedImageSets';
import { useSessionStore } from '@/stores/session';
import { loadStorageScope } from '@/stores/storageScope';

import {
  answerParentCheck,
  passParentCheck,
  pressLastButton,
  respondWithError,
  serveRoute,
  typeText,
} from '../../../../testing/account';
import { apiServer } from '../../../../testing/apiServer';
import { createLessonCardSet, HELLO_LESSON } from '../../../../testing/fixtures/lessons';
import {
  createChildHandlers,
  TEST_ACCOUNT,
  TEST_CHILD,
} from '../../../../testing/handlers/account';
import { pressButton } from '../../../../testing/interactions';
import { HELLO_DECK, studyLesson } from '../../../../testing/progress';
import { TEST_SESSION } from '../../../../testing/render';
import { renderApp } from '../../../../testing/renderApp';

const [firstCard] = createLessonCardSet(HELLO_LESSON.id).cards;

function renderRoute(name, options = {}) {
  return renderApp({ routes: [{ name: 'About' }, { name }], ...options });
}

function renderMe() {
  return renderApp({ routes: [{ name: 'Tabs', state: { routes: [{ name: 'Me' }] } }] });
}

async function saveRecording({ recordingFiles }, name = 'first') {
  const fileName = await recordingFiles.save(`file:///${name}.m4a`);
  const recording = createRecording([{ fileName, durationMs: 100, levelsDb: [-20, -30] }]);
  await addRecording(firstCard.id, recording, recordingFiles);
}

async function listStoredKeys(ownerId) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(ownerId));
}

async function saveDraftAndImageSet({ photoStore }) {
  const photos = [await photoStore.importPhoto('page-1')];
  useDraftStore.setState({ photos, credentials: { id: 'draft', secret: 'a' } });
  useSavedImageSetsStore.setState({
    imageSets: [
      { id: 'saved', secret: 'b', title: 'Pets', cardCount: 1, imageUrl: null, savedAt: 0 },
    ],
  });
}

describe('parent check', () => {
  test.each([
    [/^Subscription/, 'How to cancel'],
    ['Feedback', 'Your message'],
    ['About', 'Privacy policy'],
  ])('guards %s', async (rowName, expectedText) => {
    await renderMe();

    await pressButton(rowName);
    expect(screen.queryByText(expectedText)).toBeNull();
    await passParentCheck();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('opens again 60 s after three wrong answers', async () => {
    await renderMe();
    await pressButton('About');
    for (let attempt = 0; attempt < 3; attempt += 1) await answerParentCheck(1);
    expect(screen.queryByLabelText('Answer')).toBeNull();

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    expect(await screen.findByLabelText('Answer')).toBeOnTheScreen();
    clock.mockRestore();
  });
});

describe('report', () => {
  test('shows the minutes and the cards that lapsed', async () => {
    await renderRoute('Report', {
      arrange: () => {
        studyLesson({ daysAgo: 1 });
        markCard(HELLO_DECK, firstCard.id, 'again');
        addPracticeTime(180_000);
      },
    });

    expect(await screen.findByText('3 minutes')).toBeVisible();
    expect(screen.getByText('Missed once')).toBeVisible();
  });

  test('plays the earliest kept recording of a card', async () => {
    const { nativeAudio } = await renderRoute('Report', {
      arrange: async (services) => {
        studyLesson();
        for (const name of ['first', 'second', 'third']) await saveRecording(services, name);
      },
    });

    await pressButton('Play: Earliest');

    await screen.findByRole('button', { name: 'Stop: Earliest' });
    expect(nativeAudio.getActivePlayer().source).toContain('first.m4a');
  });
});

describe('children', () => {
  beforeEach(() => apiServer.use(...createChildHandlers({}, { id: 'mia', nickname: 'Mia' })));

  test('an edit appears in the list', async () => {
    await renderRoute('Children');
    await pressButton('Edit Mia');
    await passParentCheck();

    await typeText('Child’s nickname', 'Mimi');
    await pressButton('Save');

    expect(await screen.findByText('Mimi')).toBeVisible();
  });

  test('deleting a child deletes their draft photos and image sets', async () => {
    const setDeletions = serveRoute('delete', '/image-sets/:id');
    const { photoStore } = await renderRoute('Children', { arrange: saveDraftAndImageSet });
    await pressButton('Edit Lele');
    await passParentCheck();

    await pressButton('Delete this profile');
    await pressButton('Delete');

    await waitFor(() => expect(setDeletions).toHaveLength(2));
    await waitFor(() => expect(photoStore.fileNames.size).toBe(0));
  });

  test('deleting the active child erases their data and selects the other', async () => {
    const { recordingFiles } = await renderRoute('Children', { arrange: saveRecording });
    await pressButton('Edit Lele');
    await passParentCheck();

    await pressButton('Delete this profile');
    await pressButton('Delete');

    await waitFor(() => expect(useSessionStore.getState().childId).toBe('mia'));
    await waitFor(async () => expect(await listStoredKeys(`child/${TEST_CHILD.id}`)).toEqual([]));
    expect(recordingFiles.fileNames.size).toBe(0);
  });
});

describe('settings', () => {
  test('the reminder is scheduled at the chosen time', async () => {
    const { reminders } = await renderRoute('Settings');

    fireEvent.press(await screen.findByRole('switch', { name: 'Daily reminder' }));
    await pressButton('Half an hour later');

    expect(reminders.scheduleReminder).toHaveBeenLastCalledWith(
      expect.objectContaining({ time: '19:30' }),
    );
  });

  test('denied notifications leave the reminder off', async () => {
    const { reminders } = await renderRoute('Settings');
    reminders.requestPermission.mockResolvedValue(false);

    fireEvent.press(await screen.findByRole('switch', { name: 'Daily reminder' }));

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
    expect(reminders.scheduleReminder).not.toHaveBeenCalled();
  });

  test('a reminder whose permission was revoked in Settings says so', async () => {
    await renderRoute('Settings', {
      arrange: ({ reminders }) => {
        reminders.hasPermission.mockResolvedValue(false);
        useReminderStore.setState({ isEnabled: true });
      },
    });

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('a parent clears the recordings', async () => {
    const { recordingFiles } = await renderRoute('Settings', { arrange: saveRecording });

    await pressButton('Clear');
    await passParentCheck();
    await pressButton('Clear recordings');

    await screen.findByRole('button', { name: 'Clear', disabled: true });
    expect(recordingFiles.fileNames.size).toBe(0);
  });
});

describe('feedback', () => {
  test('written offline is sent when the connection returns', async () => {
    serveRoute('post', '/feedback', HttpResponse.error);
    await renderRoute('Feedback');
    act(() => onlineManager.setOnline(false));
    await typeText('Your message', 'More stories, please');
    await pressButton('Send');
    await screen.findByText('Saved for later');
    const submissions = serveRoute('post', '/feedback');

    act(() => onlineManager.setOnline(true));

    await waitFor(() => expect(useFeedbackQueue.getState().submissions).toEqual([]));
    expect(submissions).toMatchObject([{ message: 'More stories, please', replyEmail: null }]);
  });

  test('that the server refuses stays in the form', async () => {
    serveRoute('post', '/feedback', respondWithError(429, 'rate_limited'));
    await renderRoute('Feedback');

    await typeText('Your message', 'More stories, please');
    await pressButton('Send');

    expect(await screen.findByText(/Too many tries/)).toBeVisible();
    expect(screen.getByDisplayValue('More stories, please')).toBeVisible();
  });

  test('is discarded only after a question', async () => {
    await renderRoute('Feedback');
    await typeText('Your message', 'More stories, please');

    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('Privacy policy')).toBeVisible();
  });
});

describe('account', () => {
  test('sign-out warns of unsynced progress, and keeps it', async () => {
    serveRoute('post', '/progress/sync', HttpResponse.error);
    serveRoute('post', '/auth/sign-out', HttpResponse.error);
    await renderRoute('Account', { arrange: () => studyLesson() });

    await pressButton('Sign out');
    await screen.findByText(/Some progress has not been uploaded yet/);
    await pressLastButton('Sign out');

    expect(await screen.findByLabelText('Parent’s e-mail')).toBeVisible();
    expect(await listStoredKeys(TEST_CHILD.id)).not.toEqual([]);
  });

  test("sign-out warns of a sibling's unsynced progress", async () => {
    serveRoute('post', '/progress/sync', HttpResponse.error);
    apiServer.use(...createChildHandlers({}, { id: 'mia', nickname: 'Mia' }));
    await renderRoute('Account', {
      arrange: async () => {
        await loadStorageScope({ ...TEST_SESSION, childId: 'mia' });
        studyLesson();
        await loadStorageScope(TEST_SESSION);
      },
    });

    await pressButton('Sign out');

    expect(await screen.findByText(/Some progress has not been uploaded yet/)).toBeOnTheScreen();
  });

  test('deletion erases the stored data and the recordings', async () => {
    serveRoute('delete', '/account');
    const { recordingFiles } = await renderRoute('Account', { arrange: saveRecording });

    await pressButton('Delete account');
    await pressButton('Delete for good');

    await screen.findByText('Your account has been deleted.');
    expect(await listStoredKeys(TEST_ACCOUNT.id)).toEqual([]);
    expect(recordingFiles.fileNames.size).toBe(0);
  });

  test('deletion erases the draft photos, and deletes the image sets before the account', async () => {
    const setDeletions = serveRoute('delete', '/image-sets/:id');
    let deletedSetCount = 0;
    serveRoute('delete', '/account', () => {
      deletedSetCount = setDeletions.length;
      return new HttpResponse(null, { status: 204 });
    });
    const { photoStore } = await renderRoute('Account', { arrange: saveDraftAndImageSet });

    await pressButton('Delete account');
    await pressButton('Delete for good');

    await screen.findByText('Your account has been deleted.');
    expect(deletedSetCount).toBe(2);
    expect(photoStore.fileNames.size).toBe(0);
  });

  test('a failed deletion erases nothing', async () => {
    serveRoute('delete', '/account', HttpResponse.error);
    const { recordingFiles } = await renderRoute('Account', { arrange: saveRecording });

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByText('Offline, try later')).toBeOnTheScreen();
    expect(recordingFiles.fileNames.size).toBe(1);
  });
});
