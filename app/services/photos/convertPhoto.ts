import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_LONG_EDGE = 2048;
const JPEG_QUALITY = 0.8;

/** Writes an upright JPEG without EXIF, at most 2048 pixels long, and returns its temporary URI. */
export async function convertPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's dimensions can precede the EXIF rotation, so the decoded image is measured.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_LONG_EDGE) {
      const original = image;
      const size = width > height ? { width: MAX_LONG_EDGE } : { height: MAX_LONG_EDGE };
      image = await context.resize(size).renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
