import { postPhotos } from '@/api/imageSets';

import type { PhotoUploader } from './photoUploader';

export const devicePhotoUploader: PhotoUploader = {
  uploadPhotos(uris, options) {
    // React Native's FormData streams a `{ uri }` part from disk; the DOM's types omit that form.
    const parts = uris.map((uri) => ({ uri, name: 'page.jpg', type: 'image/jpeg' }));
    return postPhotos(parts as unknown as Blob[], options);
  },
};
