import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ARTWORK_JPEG_QUALITY, ARTWORK_SIDE_PX, checkPictureSize } from '@/domain/track-limits';
import { newId } from '@/lib/id';

/** Reads a temporary file and removes it. */
export async function takeBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    checkPictureSize(file.size);
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Any picture as a small JPEG. It rejects if the picture is broken or past the limits. */
export async function makeArtwork(picture: Uint8Array): Promise<Uint8Array> {
  checkPictureSize(picture.length);
  const source = new File(Paths.cache, `picture-${newId()}`);
  const bitmaps: { release(): void }[] = [];
  try {
    source.write(picture);
    // This scales while it decodes, where the manipulator would first hold every pixel.
    const limits = { maxWidth: ARTWORK_SIDE_PX, maxHeight: ARTWORK_SIDE_PX };
    const image = await Image.loadAsync(source.uri, limits);
    const context = ImageManipulator.manipulate(image);
    bitmaps.push(image, context);
    const rendered = await context.renderAsync();
    bitmaps.push(rendered);
    const options = { format: SaveFormat.JPEG, compress: ARTWORK_JPEG_QUALITY };
    return await takeBytes((await rendered.saveAsync(options)).uri);
  } finally {
    // The collector cannot see their size, and a large import would pile them up.
    for (const bitmap of bitmaps) bitmap.release();
    if (source.exists) source.delete();
  }
}
