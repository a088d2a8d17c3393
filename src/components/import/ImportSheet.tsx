import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { goBack } from '@/lib/go-back';
import { importStore, useImport } from '@/stores/app/import';
import { isImported, tally, type ImportItem } from '@/stores/import.store';
import { ImportList } from './ImportList';
import { ImportRow } from './ImportRow';

/** A longer batch gets a full-height sheet, and only the rows in view are drawn. */
const MOST_ROWS_UNWINDOWED = 8;

const { start, cancel, setShown } = importStore.getState();

const problemsFirst = (items: readonly ImportItem[]): ImportItem[] => [
  ...items.filter((item) => !isImported(item)),
  ...items.filter(isImported),
];

export function ImportSheet(): ReactElement {
  const phase = useImport((state) => state.phase);
  const items = useImport((state) => state.items);
  const isLong = items.length > MOST_ROWS_UNWINDOWED;
  const rows = phase === 'finished' ? problemsFirst(items) : items;
  const endedWell = phase === 'finished' && items.every(isImported);

  useEffect(() => {
    setShown(true);
    return () => setShown(false);
  }, []);

  useEffect(() => {
    if (endedWell) goBack();
  }, [endedWell]);

  const choose = (): void => void start();
  const footer =
    phase === 'importing' ? (
      <Button label="Cancel" onPress={cancel} style={styles.button} />
    ) : items.length === 0 ? (
      <Button label="Choose files" look="primary" onPress={choose} style={styles.button} />
    ) : (
      <>
        <Button label="Choose more" compact onPress={choose} style={styles.button} />
        <Button label="Done" look="primary" compact onPress={goBack} style={styles.button} />
      </>
    );

  return (
    <Sheet
      title="Import"
      subtitle={items.length > 0 ? tally(items) : undefined}
      fill={isLong}
      footer={footer}
      testID="import-sheet"
    >
      {items.length === 0 && (
        <EmptyState
          icon="folder-open-outline"
          title="Add your music"
          hint="Pick audio files from this device or a cloud drive. The app keeps its own copy."
        />
      )}
      {isLong ? (
        <ImportList key={phase} items={rows} />
      ) : (
        rows.map((item) => <ImportRow key={item.index} item={item} />)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
