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
    return listUris(await launchCameraAsync());
  },
};
