import { z } from 'zod';

import type { Playlist, PlaylistEntry, PlaylistKind, Track } from './models';
import { lengthOf, tidyLine } from './track-text';

const MAX_NAME_CHARACTERS = 60;

export interface TrackList extends Playlist {
  entries: readonly PlaylistEntry[];
}

export const KIND_NAMES: Record<PlaylistKind, string> = {
  playlist: 'playlist',
  mixlist: 'Mix List',
};

const comparable = (name: string): string => name.normalize().toLowerCase();

/** A new list's name and kind. The name must differ from those of its kind, ignoring case. */
export function newListSchema(existing: readonly Playlist[]): z.ZodType<NewList, NewList> {
  return z
    .object({
      kind: z.enum(['playlist', 'mixlist']),
      name: z
        .string()
        .overwrite(tidyLine)
        .min(1, 'Enter a name')
        .refine(
          (name) => lengthOf(name) <= MAX_NAME_CHARACTERS,
          `A name can have 1 to ${MAX_NAME_CHARACTERS} characters`,
        ),
    })
    .superRefine(({ kind, name }, context) => {
      if (
        existing.some((list) => list.kind === kind && comparable(list.name) === comparable(name))
      ) {
        const message = `A ${KIND_NAMES[kind]} with this name already exists`;
        context.addIssue({ code: 'custom', path: ['name'], message });
      }
    });
}

export type NewList = Pick<Playlist, 'name' | 'kind'>;

/** The list as it is shared: its name, then its titles in order. */
export function listAsText(name: string, tracks: readonly Track[]): string {
  return [name, ...tracks.map((track, index) => `${index + 1}. ${track.title}`)].join('\n');
}
