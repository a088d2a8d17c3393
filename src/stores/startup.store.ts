import { EngineError } from '@deck-engine/engine-error';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { messageFor } from '@/domain/user-error';

export type StartupState =
  | { phase: 'starting' | 'other-tab' | 'ready' }
  | { phase: 'no-engine' | 'no-library'; reason: string };

interface StartupSteps {
  /** Resolves once no other tab has the library, and calls back if that takes waiting. */
  claimLibrary: (onWaiting: () => void) => Promise<void>;
  startEngine: () => Promise<void>;
  loadLibrary: () => Promise<unknown>;
  /** Picks up where the last run stopped. It needs both the engine and the library. */
  resume: () => Promise<unknown>;
}

export interface Startup {
  store: StoreApi<StartupState>;
  /** Never rejects. A second call does nothing, unless the first has failed. */
  start: () => Promise<void>;
}

function failureOf(error: unknown): StartupState {
  if (error instanceof EngineError) return { phase: 'no-engine', reason: error.message };
  console.warn(error);
  const fallback = 'Its storage could not be read. Nothing has been deleted.';
  return { phase: 'no-library', reason: messageFor(error, fallback) };
}

export function createStartup(steps: StartupSteps): Startup {
  const store = createStore<StartupState>(() => ({ phase: 'starting' }));
  const show = (state: StartupState): void => store.setState(state, true);
  let attempt: Promise<void> | null = null;

  async function run(): Promise<void> {
    show({ phase: 'starting' });
    await steps.claimLibrary(() => show({ phase: 'other-tab' }));
    show({ phase: 'starting' });
    await Promise.all([steps.startEngine(), steps.loadLibrary()]);
    await steps.resume();
    show({ phase: 'ready' });
  }

  return {
    store,
    start: () =>
      (attempt ??= run().catch((error: unknown) => {
        attempt = null;
        show(failureOf(error));
      })),
  };
}
