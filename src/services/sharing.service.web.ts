import { EngineError } from '@deck-engine/engine-error';
import type { Track } from '@/domain/models';
import { mediaTypeOf } from '@/domain/track-media-type';
import { sharedFileName } from '@/domain/track-text';
import { storedFile } from './files.service.web';

let downloadUrl: string | undefined;

/** A download gives no sign that it has ended, so its URL lives until the next one or a delete. */
export function removeSharedCopy(): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
}

/** False where the browser has no share sheet, or keeps this type of file out of it. */
async function offer(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

export async function shareTrack(track: Track): Promise<void> {
  const stored = await storedFile(track.fileUri).catch(() => {
    throw new EngineError('not-found');
  });
  const type = mediaTypeOf(track.format).mimeType;
  const file = new File([stored], sharedFileName(track), { type });
  if (await offer({ files: [file], title: track.title })) return;
  removeSharedCopy();
  downloadUrl = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: downloadUrl, download: file.name }).click();
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (await offer({ text })) return 'shared';
  await navigator.clipboard.writeText(text);
  return 'copied';
}
