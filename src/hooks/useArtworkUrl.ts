import { useEffect, useReducer } from 'react';
import { files } from '@/services/files.service';

/** Artwork is never rewritten under one name, so a row that scrolls back shows it at once. */
const knownUrls = new Map<string, string>();

/** What an image component shows for a track's `artworkUri`, or null until there is something. */
export function useArtworkUrl(artworkUri: string | null): string | null {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const url = (artworkUri && knownUrls.get(artworkUri)) ?? null;

  useEffect(() => {
    if (!artworkUri || url) return;
    files.imageUrl(artworkUri).then(
      (found) => {
        knownUrls.set(artworkUri, found);
        redraw();
      },
      // The placeholder stands in for a picture that has gone missing.
      () => undefined,
    );
  }, [artworkUri, url]);

  return url;
}
