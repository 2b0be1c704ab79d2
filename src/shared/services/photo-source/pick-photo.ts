import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoOrigin, PickedPhoto } from './photo-source';

const LONGEST_SIDE = 1024;
const JPEG_QUALITY = 0.8;

/** Always re-encodes, also a small photo: that is what drops its EXIF and position. */
async function toSmallJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const small = await context.renderAsync();
  const { base64 } = await small.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // A decoded photo is tens of megabytes, too many to leave to the garbage collector.
  for (const bitmap of [context, original, small]) bitmap.release();
  if (!base64) throw new Error('The photo could not be encoded.');
  return base64;
}

/** Tells `onCopy` where the picker put its copy, for the caller to delete. */
export async function pickPhoto(
  origin: PhotoOrigin,
  onCopy?: (uri: string) => void,
): Promise<PickedPhoto> {
  if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    return { status: 'denied' };
  const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: 'images' });
  const uri = assets?.[0]?.uri;
  if (!uri) return { status: 'cancelled' };
  onCopy?.(uri);
  return { status: 'picked', jpeg: await toSmallJpeg(uri) };
}
