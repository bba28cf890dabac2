import { ImageManipulator } from 'expo-image-manipulator';

import { convertPhoto } from '../convertPhoto';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `converted.${format}` }),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each(['photo.heic', 'screenshot.png'])('%s becomes a JPEG', async (uri) => {
  mockImage(800, 600);

  expect(await convertPhoto(uri)).toBe('converted.jpeg');
});

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [1170, 2048, []],
])('a photo of %i by %i pixels ends at most 2048 long', async (width, height, resizeCalls) => {
  const context = mockImage(width, height);

  await convertPhoto('photo.jpg');

  expect(context.resize.mock.calls).toEqual(resizeCalls);
});
