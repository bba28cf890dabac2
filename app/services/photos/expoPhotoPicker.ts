import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { CameraDeniedError, type PhotoPicker } from './photoPicker';

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    return listUris(
      await launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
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
};
