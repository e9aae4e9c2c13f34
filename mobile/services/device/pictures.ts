import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONGEST_SIDE = 1600;
const QUALITY = 0.7;

/** The system's own picker hands over the one chosen picture, so it needs no permission. Null if none was chosen. */
export async function chooseFromLibrary(): Promise<string | null> {
  return (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0]?.uri ?? null;
}

/** Always encoded afresh from the pixels, even when small, which leaves the location and all other metadata behind. */
export async function shrinkPicture(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  if (Math.max(width, height) > LONGEST_SIDE)
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const shrunk = await context.renderAsync();
  // A browser has no file to keep, so it keeps the text.
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY, base64: true });
  shrunk.release();
  context.release();
  return saved;
}
