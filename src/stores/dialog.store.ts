import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** "Cancel" unless given. */
  cancelLabel?: string;
  destructive?: boolean;
}

export interface DialogState {
  question: Question | null;
  /** Resolves to whether the user agreed. A question that another replaces counts as refused. */
  ask: (question: Question) => Promise<boolean>;
  answer: (agreed: boolean) => void;
}

export function createDialogStore(): StoreApi<DialogState> {
  let settle: ((agreed: boolean) => void) | undefined;
  return createStore<DialogState>((set) => ({
    question: null,
    ask: (question) =>
      new Promise((resolve) => {
        settle?.(false);
        settle = resolve;
        set({ question });
      }),
    answer: (agreed) => {
      settle?.(agreed);
      set({ question: null });
    },
  }));
}
