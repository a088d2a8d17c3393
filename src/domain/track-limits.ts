import { UserError } from './user-error';

/** What a track may hold. Lengths are in characters, where an emoji counts as one. */
export const MAX_NAME_LENGTH = 200;
export const MAX_LYRICS_LENGTH = 20_000;
export const BPM_RANGE = { min: 40, max: 250 };
export const YEAR_RANGE = { min: 1000, max: 2100 };

/** Sizes are decimal, as a phone shows them. Four hours of CD-quality WAV take 2.5 GB. */
export const MAX_FILE_GB = 4;
export const MAX_DURATION_HOURS = 12;
const MAX_PICTURE_MB = 40;
export const MAX_PICTURE_MEGAPIXELS = 110;
/** Artwork is stored as a JPEG whose longer side is at most this. */
export const ARTWORK_SIDE_PX = 800;
export const ARTWORK_JPEG_QUALITY = 0.85;

export const isWithin = (value: number, range: { min: number; max: number }): boolean =>
  value >= range.min && value <= range.max;

export function checkPictureSize(sizeBytes: number): void {
  if (sizeBytes > MAX_PICTURE_MB * 1e6) {
    throw new UserError(`The picture is larger than ${MAX_PICTURE_MB} MB`);
  }
}
