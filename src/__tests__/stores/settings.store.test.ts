import { expect, test, vi } from 'vitest';
import { createSettingsRepository } from '@/db/settings.repository';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createSettingsStore } from '@/stores/settings.store';
import { createTestDatabase } from '../support/sqlite';

async function start(repository = createSettingsRepository(createTestDatabase())) {
  const reportError = vi.fn();
  const store = createSettingsStore({ repository, reportError });
  await store.getState().load();
  return { store, repository, reportError };
}

test('a dragged slider takes effect at once, is saved once, and survives a restart', async () => {
  const { store, repository } = await start();
  const save = vi.spyOn(repository, 'save');
  const saves = [9, 10, 11].map((defaultTransitionSec) =>
    store.getState().change({ defaultTransitionSec, matchTempo: false }),
  );
  const changed = { ...DEFAULT_SETTINGS, defaultTransitionSec: 11, matchTempo: false };
  expect(store.getState().settings).toEqual(changed);

  await Promise.all(saves);
  expect(save).toHaveBeenCalledOnce();
  expect((await start(repository)).store.getState().settings).toEqual(changed);
});

test('a setting that cannot be saved goes back, and the user is told', async () => {
  const { store, repository, reportError } = await start();
  vi.spyOn(repository, 'save').mockRejectedValue(new Error('disk full'));
  await store.getState().change({ scratchSensitivity: 2 });

  expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  expect(reportError).toHaveBeenCalledOnce();
});
