import { useStore } from 'zustand';

import { createNoticesStore, type NoticesState } from '../notices.store';

export const noticesStore = createNoticesStore();

export const useNotices = <T>(selector: (state: NoticesState) => T): T =>
  useStore(noticesStore, selector);
