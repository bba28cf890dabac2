import { launchCameraAsync } from 'expo-image-picker';

import { expoPhotoPicker } from '../expoPhotoPicker';
import { CameraDeniedError } from '../photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
}));

test('a refused storage permission on Android 9 is reported as a denied camera', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(expoPhotoPicker.takePhoto()).rejects.toThrow(CameraDeniedError);
});

test('a cancelled camera returns no photo', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.takePhoto()).toEqual([]);
});
