import type { DeckEngine } from '@deck-engine/types';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What a drag on the waveform does. */
export type DeckMode = 'seek' | 'scratch';
export type DeckSurface = 'waveform' | 'turntable';

/** How the Deck is arranged. It lasts while the app runs, and every launch starts in Seek. */
export interface DeckViewState {
  mode: DeckMode;
  surface: DeckSurface;
  slip: boolean;
  /** Where the screen cannot hold both, whether the control panel gives way to the surface. */
  panelFolded: boolean;
  /** Whether the Deck is up and in place, so that nothing beneath it can be seen. */
  fillsScreen: boolean;
  setMode: (mode: DeckMode) => void;
  setSurface: (surface: DeckSurface) => void;
  toggleSlip: () => void;
  setPanelFolded: (folded: boolean) => void;
  setFillsScreen: (fills: boolean) => void;
}

interface DeckViewDependencies {
  engine: Pick<DeckEngine, 'setSlip'>;
}

export function createDeckViewStore({ engine }: DeckViewDependencies): StoreApi<DeckViewState> {
  return createStore<DeckViewState>()((set, get) => ({
    mode: 'seek',
    surface: 'waveform',
    slip: false,
    panelFolded: true,
    fillsScreen: false,
    setMode: (mode) => set({ mode }),
    setSurface: (surface) => set({ surface, panelFolded: true }),
    toggleSlip: () => {
      const slip = !get().slip;
      engine.setSlip(slip);
      set({ slip });
    },
    setPanelFolded: (panelFolded) => set({ panelFolded }),
    setFillsScreen: (fillsScreen) => set({ fillsScreen }),
  }));
}
