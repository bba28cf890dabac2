import { File, Paths } from 'expo-file-system';

import { convertPhoto } from '../convertPhoto';
import { devicePhotoStore } from '../devicePhotoStore';

jest.mock('../convertPhoto');

function createFile(directory, fileName) {
  const file = new File(directory, fileName);
  file.write('image');
  return file;
}

beforeEach(() =>
  convertPhoto.mockImplementation(async () => createFile(Paths.cache, 'converted.jpg').uri),
);

test("importing a photo deletes the picker's copy of the original", async () => {
  const original = createFile(Paths.cache, 'original.heic');

  await devicePhotoStore.importPhoto(original.uri);

  expect(original.exists).toBe(false);
});

test('importing a photo keeps an original outside the cache', async () => {
  const original = createFile(Paths.document, 'original.heic');

  await devicePhotoStore.importPhoto(original.uri);

  expect(original.exists).toBe(true);
});
