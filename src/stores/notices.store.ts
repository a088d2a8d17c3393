import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Notice {
  id: number;
  kind: 'info' | 'error';
  message: string;
}

export interface NoticesState {
  /** Oldest first. */
  notices: Notice[];
  inform: (message: string) => void;
  fail: (message: string) => void;
  dismiss: (id: number) => void;
}

export type NoticesStore = StoreApi<NoticesState>;

const MOST_SHOWN = 3;

export function createNoticesStore(): NoticesStore {
  let lastId = 0;
  return createStore<NoticesState>((set) => {
    // A repeat replaces its twin, so that a run of one failure does not fill the screen.
    const show = (kind: Notice['kind'], message: string): void =>
      set(({ notices }) => ({
        notices: [
          ...notices.filter((notice) => notice.message !== message),
          { id: ++lastId, kind, message },
        ].slice(-MOST_SHOWN),
      }));

    return {
      notices: [],
      inform: (message) => show('info', message),
      fail: (message) => show('error', message),
      dismiss: (id) =>
        set(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) })),
    };
  });
}
