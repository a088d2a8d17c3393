import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlaylistRepository } from '@/db/playlist.repository';
import type { PlaylistEntry } from '@/domain/models';
import { type NewList, newListSchema, type TrackList } from '@/domain/playlist';
import { moved } from '@/domain/reorder';
import { UserError } from '@/domain/user-error';
import { newId } from '@/lib/id';
import { createSerial } from '@/lib/serial';
import type { LibraryStore } from './library.store';

export interface PlaylistsState {
  /** Playlists and Mix Lists, in the order they were created. */
  lists: readonly TrackList[];
  load: () => Promise<void>;
  /** Resolves to the new list's id, and rejects if nothing was saved. */
  create: (list: NewList, firstTrackId?: string) => Promise<string>;
  /** These report a failure themselves, and resolve to whether the change was saved. */
  deleteList: (listId: string) => Promise<boolean>;
  addTrack: (listId: string, trackId: string) => Promise<boolean>;
  moveEntry: (listId: string, entryId: string, toIndex: number) => Promise<boolean>;
  removeEntry: (listId: string, entryId: string) => Promise<boolean>;
  /** With null the row follows the default in Settings. */
  setTransition: (listId: string, entryId: string, seconds: number | null) => Promise<boolean>;
}

export type PlaylistsStore = StoreApi<PlaylistsState>;

interface PlaylistsDeps {
  repository: PlaylistRepository;
  library: LibraryStore;
  /** Lets a Mix List that is playing follow a change to one of its rows. */
  onTransitionChanged: (entryId: string, seconds: number | null) => void;
  reportError: (message: string) => void;
}

type Entries = readonly PlaylistEntry[];

const entryOf = (trackId: string): PlaylistEntry => ({ id: newId(), trackId, transitionSec: null });

export function createPlaylistsStore(deps: PlaylistsDeps): PlaylistsStore {
  const { repository, library, reportError } = deps;
  const serial = createSerial();
  /** Each list as the database has it, to go back to when a save fails. */
  let saved = new Map<string, TrackList>();

  return createStore<PlaylistsState>((set, get) => {
    const find = (listId: string): TrackList | undefined =>
      get().lists.find((list) => list.id === listId);
    const show = (changed: TrackList): void =>
      set({ lists: get().lists.map((list) => (list.id === changed.id ? changed : list)) });

    function withoutDeletedTracks(list: TrackList): TrackList {
      const { byId } = library.getState();
      const entries = list.entries.filter((entry) => byId.has(entry.trackId));
      return entries.length === list.entries.length ? list : { ...list, entries };
    }

    /** Shows the change at once, so that a dropped row stays where the finger left it. */
    function edit(listId: string, change: (entries: Entries) => Entries): Promise<boolean> {
      const before = find(listId);
      if (before) show({ ...before, entries: change(before.entries), updatedAt: Date.now() });
      return serial(async () => {
        const [list, stored] = [find(listId), saved.get(listId)];
        if (!list || !stored) return false;
        try {
          await repository.save(list);
          saved.set(listId, list);
          return true;
        } catch {
          show(withoutDeletedTracks(stored));
          reportError(`The change to “${list.name}” could not be saved`);
          return false;
        }
      });
    }

    library.getState().onDeleted(() => set({ lists: get().lists.map(withoutDeletedTracks) }));

    return {
      lists: [],

      async load() {
        const lists = await repository.readAll();
        saved = new Map(lists.map((list) => [list.id, list]));
        set({ lists });
      },

      create: (wanted, firstTrackId) =>
        serial(async () => {
          const checked = newListSchema(get().lists).safeParse(wanted);
          if (!checked.success) throw new UserError(checked.error.issues[0]?.message);
          const now = Date.now();
          const entries = firstTrackId ? [entryOf(firstTrackId)] : [];
          const list = { ...checked.data, id: newId(), createdAt: now, updatedAt: now, entries };
          await repository.save(list);
          saved.set(list.id, list);
          set({ lists: [...get().lists, withoutDeletedTracks(list)] });
          return list.id;
        }),

      deleteList: (listId) =>
        serial(async () => {
          try {
            await repository.remove(listId);
          } catch {
            reportError('The list could not be deleted');
            return false;
          }
          saved.delete(listId);
          set({ lists: get().lists.filter((list) => list.id !== listId) });
          return true;
        }),

      addTrack: (listId, trackId) => edit(listId, (entries) => [...entries, entryOf(trackId)]),

      moveEntry: (listId, entryId, toIndex) =>
        edit(listId, (entries) => {
          const fromIndex = entries.findIndex((entry) => entry.id === entryId);
          return fromIndex < 0 ? entries : moved(entries, fromIndex, toIndex);
        }),

      removeEntry: (listId, entryId) =>
        edit(listId, (entries) => entries.filter((entry) => entry.id !== entryId)),

      async setTransition(listId, entryId, transitionSec) {
        const isSaved = await edit(listId, (entries) =>
          entries.map((entry) => (entry.id === entryId ? { ...entry, transitionSec } : entry)),
        );
        if (isSaved) deps.onTransitionChanged(entryId, transitionSec);
        return isSaved;
      },
    };
  });
}
