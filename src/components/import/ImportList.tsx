import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportItem } from '@/stores/import.store';
import { space } from '@/theme';
import { ImportRow } from './ImportRow';

interface ImportListProps {
  items: readonly ImportItem[];
}

const ROWS_ABOVE_CURRENT = 2;

const Gap = (): ReactElement => <View style={styles.gap} />;

/** A batch too long for the screen. It follows the file being copied. */
export function ImportList({ items }: ImportListProps): ReactElement {
  const list = useRef<FlashListRef<ImportItem>>(null);
  const current = items.findIndex(({ status }) => status === 'copying' || status === 'waiting');

  useEffect(() => {
    const index = current - ROWS_ABOVE_CURRENT;
    if (index > 0) void list.current?.scrollToIndex({ index });
  }, [current]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => <ImportRow item={item} />}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xl, paddingVertical: space.sm },
  gap: { height: space.sm },
});
