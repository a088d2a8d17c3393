import {
  ARTWORK_JPEG_QUALITY,
  ARTWORK_SIDE_PX,
  checkPictureSize,
  MAX_PICTURE_MEGAPIXELS,
} from '@/domain/track-limits';
import { UserError } from '@/domain/user-error';

/** Reads an object URL and revokes it. */
export async function takeBytes(uri: string): Promise<Uint8Array> {
  try {
    const blob = await (await fetch(uri)).blob();
    checkPictureSize(blob.size);
    return new Uint8Array(await blob.arrayBuffer());
  } finally {
    URL.revokeObjectURL(uri);
  }
}

/** An image element reads only the header until it is drawn. */
function measure(picture: Blob): Promise<{ width: number; height: number }> {
  const image = new Image();
  return new Promise<HTMLImageElement>((resolve, reject) => {
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('Not a picture'));
    image.src = URL.createObjectURL(picture);
  }).finally(() => URL.revokeObjectURL(image.src));
}

/** Any picture as a small JPEG. It rejects if the picture is broken or past the limits. */
export async function makeArtwork(picture: Uint8Array): Promise<Uint8Array> {
  checkPictureSize(picture.length);
  const source = new Blob([picture as Uint8Array<ArrayBuffer>]);
  const { width, height } = await measure(source);
  if (width * height > MAX_PICTURE_MEGAPIXELS * 1e6) {
    throw new UserError(`The picture is larger than ${MAX_PICTURE_MEGAPIXELS} megapixels`);
  }
  const scale = Math.min(1, ARTWORK_SIDE_PX / Math.max(width, height));
  // This decodes off the main thread, which expo-image-manipulator does not.
  const bitmap = await createImageBitmap(source, {
    resizeWidth: Math.max(1, Math.round(width * scale)),
    resizeHeight: Math.max(1, Math.round(height * scale)),
    resizeQuality: 'high',
  });
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: ARTWORK_JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
