import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';

import { passParentCheck, serveRoute, typeText } from '../../../../testing/account';
import { apiServer } from '../../../../testing/apiServer';
import { createChildHandlers, TEST_CHILD } from '../../../../testing/handlers/account';
import { pressButton } from '../../../../testing/interactions';
import {
  listStoredKeys,
  renderRoute,
  saveDraftAndImageSet,
  saveRecording,
} from '../../../../testing/parentScreens';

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
