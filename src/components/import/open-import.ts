import { router } from 'expo-router';
import { Platform } from 'react-native';
import { importStore } from '@/stores/app/import';

/** What an Import button does: opens the system picker, or shows the import that is running. */
export function openImport(): void {
  const { phase, start } = importStore.getState();
  void start();
  if (Platform.OS !== 'ios' || phase === 'importing') return router.navigate('/import');
  // iOS presents one screen at a time, so there the sheet follows the picker.
  const unsubscribe = importStore.subscribe((state) => {
    unsubscribe();
    if (state.phase === 'importing') router.navigate('/import');
  });
}
