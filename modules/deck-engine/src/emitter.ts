import type { Unsubscribe } from './types';

export interface Emitter<Args extends unknown[]> {
  on: (listener: (...args: Args) => void) => Unsubscribe;
  emit: (...args: Args) => void;
}

export function createEmitter<Args extends unknown[] = []>(): Emitter<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    on: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args) => [...listeners].forEach((listener) => listener(...args)),
  };
}
