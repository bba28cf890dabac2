import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { CameraDeniedError, type PhotoPicker } from './photoPicker';

const MIN_PHOTO_PICKER_API_LEVEL = 33;

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/**
 * Before Android 13, a phone without Google services opens a document picker that has no limit, and
 * the module truncates its result silently. `maxCount + 1` lets the caller detect the overflow.
 */
function getSelectionLimit(maxCount: number): number {
  const mayLackLimit = Platform.OS === 'android' && Platform.Version < MIN_PHOTO_PICKER_API_LEVEL;
  return mayLackLimit ? maxCount + 1 : maxCount;
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    return listUris(
      await launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: getSelectionLimit(maxCount),
      }),
    );
  },
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new CameraDeniedError();
    try {
      return listUris(await launchCameraAsync());
    } catch (error) {
      // Android 9 and older also ask for the storage permission here.
      const isDenied = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
      throw isDenied ? new CameraDeniedError() : error;
    }
  },
  async recoverPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },
};
