import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { EngineError } from '@deck-engine/engine-error';
import type { Track } from '@/domain/models';
import { mediaTypeOf } from '@/domain/track-media-type';
import { sharedFileName } from '@/domain/track-text';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** The receiving app may read the copy long after the sheet closes, so it is not removed then. */
export function removeSharedCopy(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** The share sheet shows a file's own name, so it is given a copy with a readable one. */
export async function shareTrack(track: Track): Promise<void> {
  const stored = new File(Paths.document, track.fileUri);
  if (!stored.exists) throw new EngineError('not-found');
  removeSharedCopy();
  sharedFolder().create();
  const copy = new File(sharedFolder(), sharedFileName(track));
  await stored.copy(copy);
  await shareAsync(copy.uri, { ...mediaTypeOf(track.format), dialogTitle: track.title });
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
