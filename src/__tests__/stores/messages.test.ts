import { expect, it } from 'vitest';

import { createDialogStore } from '@/stores/dialog.store';
import { createNoticesStore } from '@/stores/notices.store';

it('a run of failures shows each message once, and only the latest few', () => {
  const store = createNoticesStore();
  for (const message of ['a', 'b', 'c', 'c', 'd', 'c']) store.getState().fail(message);
  expect(store.getState().notices.map((notice) => notice.message)).toEqual(['b', 'd', 'c']);
});

it('agreeing to a question never agrees to the one that it replaced', async () => {
  const { ask, answer } = createDialogStore().getState();
  const first = ask({ title: 'Delete all music?', message: '', confirmLabel: 'Delete' });
  const second = ask({ title: 'Discard changes?', message: '', confirmLabel: 'Discard' });
  answer(true);
  expect(await Promise.all([first, second])).toEqual([false, true]);
});
