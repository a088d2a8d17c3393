import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SettingsRepository } from '@/db/settings.repository';
import type { Settings } from '@/domain/models';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createSerial } from '@/lib/serial';

export interface SettingsState {
  settings: Settings;
  load: () => Promise<void>;
  /** Takes effect at once, and is cheap to call while a slider moves. It never rejects. */
  change: (patch: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

interface SettingsDeps {
  repository: SettingsRepository;
  reportError: (message: string) => void;
}

export function createSettingsStore({ repository, reportError }: SettingsDeps): SettingsStore {
  const serial = createSerial();
  let saved = DEFAULT_SETTINGS;

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async load() {
      saved = await repository.read();
      set({ settings: saved });
    },

    change(patch) {
      set({ settings: { ...get().settings, ...patch } });
      return serial(async () => {
        // Changes made during one save are all covered by the next.
        const { settings } = get();
        if (settings === saved) return;
        try {
          await repository.save(settings);
          saved = settings;
        } catch {
          set({ settings: saved });
          reportError('The setting could not be saved');
        }
      });
    },
  }));
}
