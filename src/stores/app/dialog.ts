import { useStore } from 'zustand';

import { createDialogStore, type DialogState } from '../dialog.store';

const dialogStore = createDialogStore();

export const askToConfirm = dialogStore.getState().ask;

export const useDialog = <T>(selector: (state: DialogState) => T): T =>
  useStore(dialogStore, selector);
