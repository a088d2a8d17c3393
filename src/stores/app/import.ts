import { useStore } from 'zustand';
import { audioPlatform } from '@deck-engine/index';
import { makeArtwork } from '@/services/artwork.service';
import { files } from '@/services/files.service';
import { createImporter } from '@/services/import.service';
import { audioPicker } from '@/services/picker.service';
import { createImportStore, type ImportState } from '../import.store';
import { libraryStore } from './library';
import { noticesStore } from './notices';

export const importStore = createImportStore({
  picker: audioPicker,
  importFile: createImporter({
    files,
    inspector: audioPlatform.inspector,
    library: libraryStore.getState(),
    makeArtwork,
  }),
  inform: noticesStore.getState().inform,
  reportError: noticesStore.getState().fail,
});

export const useImport = <T>(selector: (state: ImportState) => T): T =>
  useStore(importStore, selector);
