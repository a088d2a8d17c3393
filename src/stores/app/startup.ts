import { useStore } from 'zustand';

import { holdTabLock } from '@/db/tab-lock';

import { createStartup, type StartupState } from '../startup.store';
import { libraryStore } from './library';
import { settingsStore } from './settings';

const { store, start } = createStartup({
  claimLibrary: holdTabLock,
  startEngine: () => Promise.resolve(),
  loadLibrary: () => Promise.all([libraryStore.getState().load(), settingsStore.getState().load()]),
  resume: () => Promise.resolve(),
});

export const startApp = start;

export const useStartup = (): StartupState => useStore(store);
