import { deckEngine } from '@deck-engine/index';
import { useStore } from 'zustand';
import { database } from '@/db/app-database';
import { createMarksRepository } from '@/db/marks.repository';
import { createControlsStore, type ControlsState } from '../controls.store';
import { noticesStore } from './notices';
import { playerStore } from './player';

const controlsStore = createControlsStore({
  engine: deckEngine,
  player: playerStore,
  repository: createMarksRepository(database),
  reportError: noticesStore.getState().fail,
});

export const useControls = <T>(selector: (state: ControlsState) => T): T =>
  useStore(controlsStore, selector);
