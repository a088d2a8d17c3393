import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioPicker, PickedFile } from '@/services/files';
import type { Importer, ImportOutcome } from '@/services/import.service';

type ImportStep = { status: 'waiting' } | { status: 'copying'; percent: number } | ImportOutcome;

/** One chosen file. `index` is its place in the batch. */
export type ImportItem = { index: number; name: string } & ImportStep;

export interface ImportState {
  phase: 'idle' | 'choosing' | 'importing' | 'finished';
  items: readonly ImportItem[];
  /** Opens the picker and imports what is chosen. Browsers allow it only during a press. */
  start: () => Promise<void>;
  /** Stops the batch. Files already imported stay. */
  cancel: () => void;
  /** While nothing shows the items, the result is told in a notice. */
  setShown: (shown: boolean) => void;
}

interface ImportDeps {
  picker: AudioPicker;
  importFile: Importer;
  inform: (message: string) => void;
  reportError: (message: string) => void;
}

const PROGRESS_STEP_PERCENT = 5;

const STATUS_TEXT = {
  waiting: 'Waiting',
  copying: 'Importing',
  added: 'Added',
  restored: 'Restored to your library',
  duplicate: 'Already in your library',
  'no-space': 'Not enough space',
  skipped: 'Not imported',
};

export const statusText = (item: ImportItem): string =>
  item.status === 'failed' ? item.reason : STATUS_TEXT[item.status];

export const isImported = ({ status }: ImportItem): boolean =>
  status === 'added' || status === 'restored';

export const tally = (items: readonly ImportItem[]): string =>
  `${items.filter(isImported).length} of ${items.length} imported`;

export function createImportStore(deps: ImportDeps): StoreApi<ImportState> {
  const { picker, importFile, inform, reportError } = deps;
  let batch = new AbortController();
  let isShown = false;

  return createStore<ImportState>((set, get) => {
    async function importAt(
      index: number,
      file: PickedFile,
      addedAt: number,
    ): Promise<ImportOutcome> {
      const show = (step: ImportStep): void => {
        const items = [...get().items];
        items[index] = { index, name: file.name, ...step };
        set({ items });
      };
      let shownPercent = 0;
      show({ status: 'copying', percent: 0 });
      const outcome = await importFile(file, {
        signal: batch.signal,
        addedAt,
        onProgress(copiedBytes) {
          const percent = Math.min(100, Math.round((100 * copiedBytes) / (file.sizeBytes ?? NaN)));
          if (!(percent >= shownPercent + PROGRESS_STEP_PERCENT)) return;
          shownPercent = percent;
          show({ status: 'copying', percent });
        },
      });
      show(outcome);
      return outcome;
    }

    function finish(): void {
      const items = get().items.map((item): ImportItem =>
        item.status === 'waiting' ? { ...item, status: 'skipped' } : item,
      );
      const problem = items.find((item) => !isImported(item));
      if (problem && !isShown) {
        reportError(`${tally(items)}. ${problem.name}: ${statusText(problem)}`);
      } else if (items.length > 0 && !isShown) inform(tally(items));
      set({ phase: 'finished', items });
    }

    return {
      phase: 'idle',
      items: [],

      async start() {
        if (get().phase === 'importing') return;
        set({ phase: 'choosing', items: [] });
        const chosen = await picker.pick().catch(() => {
          reportError(
            'Nothing was added. If the files are in a cloud drive, check your connection.',
          );
          return [];
        });
        // After a double tap, the other call has taken the files.
        if (get().phase !== 'choosing') return;
        batch = new AbortController();
        const addedAt = Date.now();
        const items = chosen.map(({ name }, index) => ({
          index,
          name,
          status: 'waiting' as const,
        }));
        if (items.length > 0) set({ phase: 'importing', items });
        for (const [index, file] of chosen.entries()) {
          if (
            !batch.signal.aborted &&
            (await importAt(index, file, addedAt)).status === 'no-space'
          ) {
            batch.abort();
          }
          picker.release(file);
        }
        finish();
      },

      cancel: () => batch.abort(),

      setShown: (shown) => void (isShown = shown),
    };
  });
}
