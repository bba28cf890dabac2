import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { loadStorageScope } from '@/stores/storageScope';

import { pressLastButton, serveRoute } from '../../../../testing/account';
import { apiServer } from '../../../../testing/apiServer';
import {
  createChildHandlers,
  TEST_ACCOUNT,
  TEST_CHILD,
} from '../../../../testing/handlers/account';
import { pressButton } from '../../../../testing/interactions';
import {
  listStoredKeys,
  renderRoute,
  saveDraftAndImageSet,
  saveRecording,
} from '../../../../testing/parentScreens';
import { studyLesson } from '../../../../testing/progress';
import { TEST_SESSION } from '../../../../testing/render';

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
