import { useStore } from 'zustand';
import { database } from '@/db/app-database';
import { createSettingsRepository } from '@/db/settings.repository';
import { createSettingsStore, type SettingsState } from '../settings.store';
import { noticesStore } from './notices';

export const settingsStore = createSettingsStore({
  repository: createSettingsRepository(database),
  reportError: noticesStore.getState().fail,
});

export const useSettings = <T>(selector: (state: SettingsState) => T): T =>
  useStore(settingsStore, selector);
