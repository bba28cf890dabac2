import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { expoPhotoPicker } from '../expoPhotoPicker';
import { CameraDeniedError } from '../photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('a refused storage permission on Android 9 is reported as a denied camera', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(expoPhotoPicker.takePhoto()).rejects.toThrow(CameraDeniedError);
});

test('a cancelled camera returns no photo', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.takePhoto()).toEqual([]);
});

test.each([
  [32, 8],
  [33, 7],
])(
  'on Android API level %i, a maxCount of 7 sets selectionLimit %i',
  async (apiLevel, selectionLimit) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await expoPhotoPicker.pickPhotos(7);

    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({ selectionLimit });
  },
);

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///page.jpg' }] }, ['file:///page.jpg']],
  [{ code: 'ERR_FAILED_TO_READ', message: '' }, []],
  [null, []],
])('the pending result %j is recovered as %j', async (result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await expoPhotoPicker.recoverPhotos()).toEqual(expectedUris);
});
