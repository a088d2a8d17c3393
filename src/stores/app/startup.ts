import { audioPlatform } from '@deck-engine/index';
import { useStore } from 'zustand';

import { holdTabLock } from '@/db/tab-lock';

import { createStartup, type StartupState } from '../startup.store';
import { analysisStore } from './analysis';
import { libraryStore } from './library';
import { playerStore } from './player';
import { playlistsStore } from './playlists';
import { settingsStore } from './settings';

const { store, start } = createStartup({
  claimLibrary: holdTabLock,
  startEngine: () => audioPlatform.start(),
  loadLibrary: () => Promise.all([libraryStore.getState().load(), settingsStore.getState().load()]),
  async resume() {
    await Promise.all([playerStore.getState().load(), playlistsStore.getState().load()]);
    // After the player, so that the restored track is the first to be analysed.
    await analysisStore.getState().load();
    // The Library shows meanwhile: looking over 10,000 files would double the start.
    void libraryStore.getState().clearStrays();
  },
});

export const startApp = start;

export const useStartup = (): StartupState => useStore(store);
