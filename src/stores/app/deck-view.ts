import { deckEngine } from '@deck-engine/index';
import { useStore } from 'zustand';

import { createDeckViewStore, type DeckViewState } from '../deck-view.store';

const deckViewStore = createDeckViewStore({ engine: deckEngine });

export function useDeckView<Selected>(selector: (state: DeckViewState) => Selected): Selected {
  return useStore(deckViewStore, selector);
}
