import { audioPlatform, deckEngine } from '@deck-engine/index';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { database } from '@/db/app-database';
import { createDeckStateRepository } from '@/db/deck-state.repository';
import { createPlayerRepository } from '@/db/player.repository';
import { files } from '@/services/files.service';
import { createPlayerStore, type PlayerState } from '../player.store';
import { analysisStore } from './analysis';
import { libraryStore } from './library';
import { noticesStore } from './notices';
import { settingsStore } from './settings';

export const playerStore = createPlayerStore({
  engine: deckEngine,
  system: audioPlatform.system,
  files,
  repository: createPlayerRepository(database),
  deckStates: createDeckStateRepository(database),
  library: libraryStore,
  settings: settingsStore,
  prioritiseAnalysis: analysisStore.getState().prioritise,
  reportError: noticesStore.getState().fail,
  random: Math.random,
});

// An app that has left the foreground can be closed with no further warning.
AppState.addEventListener('change', (state) => {
  if (state !== 'active') void playerStore.getState().save();
});

export const usePlayer = <T>(selector: (state: PlayerState) => T): T =>
  useStore(playerStore, selector);
