import { useStore } from 'zustand';
import { database } from '@/db/app-database';
import { createTrackRepository } from '@/db/track.repository';
import { files } from '@/services/files.service';
import { removeSharedCopy } from '@/services/sharing.service';
import { createLibraryStore, type LibraryState } from '../library.store';
import { noticesStore } from './notices';

export const libraryStore = createLibraryStore({
  repository: createTrackRepository(database),
  files,
  reportError: noticesStore.getState().fail,
});

libraryStore.getState().onDeleted(removeSharedCopy);

export const useLibrary = <T>(selector: (state: LibraryState) => T): T =>
  useStore(libraryStore, selector);
