import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlayerStore } from './player.store';

export interface JumpState {
  /** Where the last jump within this track began, while it can be undone. */
  fromMs: number | null;
  noteJump: (fromMs: number) => void;
  undo: () => void;
}

const OFFER_MS = 5000;

export function createJumpStore(player: PlayerStore): StoreApi<JumpState> {
  let expiry: ReturnType<typeof setTimeout> | undefined;
  return createStore<JumpState>((set, get) => {
    const forget = (): void => set({ fromMs: null });
    player.subscribe(({ track }, before) => track?.id !== before.track?.id && forget());
    return {
      fromMs: null,
      noteJump(fromMs) {
        clearTimeout(expiry);
        expiry = setTimeout(forget, OFFER_MS);
        set({ fromMs });
      },
      undo() {
        const { fromMs } = get();
        if (fromMs !== null) player.getState().seek(fromMs);
        forget();
      },
    };
  });
}
