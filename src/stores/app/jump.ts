import { useStore } from 'zustand';

import { createJumpStore } from '../jump.store';
import { playerStore } from './player';

export const jumpStore = createJumpStore(playerStore);

export const useJumpedFromMs = (): number | null => useStore(jumpStore, ({ fromMs }) => fromMs);
