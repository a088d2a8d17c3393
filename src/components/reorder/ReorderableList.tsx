import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/domain/clamp';
import { sizes } from '@/theme';

import { ReorderableRow, type RowActions } from './ReorderableRow';
import { useRowDrag } from './useRowDrag';

interface ReorderableListProps<Item> {
  label: string;
  items: readonly Item[];
  /** What a screen reader calls a row. */
  nameOf: (item: Item) => string;
  /** A row of `sizes.trackRow`, which puts the drag handle where it likes. */
  renderRow: (index: number, handle: ReactNode) => ReactNode;
  /** Both must change `items` at once. */
  onMove: (id: string, toIndex: number) => void;
  onRemove: (id: string) => void;
}

const PITCH = sizes.trackRowPitch;
/** Rows kept ready beyond each edge, for a fling to land on. */
const SPARE_ROWS = 4;
/** Until it is measured, the list is taken to fill the screen under a header of this height. */
const HEADER_HEIGHT = 2 * PITCH;

/**
 * Rows that are dragged by a handle to reorder and swiped to remove. Only those near the screen
 * exist, so its length costs nothing. It does not recycle rows, as FlashList does, because the
 * carried one must keep its gesture however far the list scrolls under it.
 */
export function ReorderableList<Item extends { id: string }>({
  label,
  items,
  nameOf,
  renderRow,
  onMove,
  onRemove,
}: ReorderableListProps<Item>): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const screen = useWindowDimensions();
  const [viewHeight, setViewHeight] = useState(screen.height - HEADER_HEIGHT);
  // The rows on screen are drawn first, and the spare ones once those have shown.
  const spareRows = useDeferredValue(SPARE_ROWS, 0);
  const [topIndex, setTopIndex] = useState(0);
  const [carriedId, setCarriedId] = useState<string | null>(null);

  // Found afresh each time, since a track can end and shift the rows during a drag.
  const fromIndex = carriedId === null ? -1 : items.findIndex((item) => item.id === carriedId);
  if (carriedId !== null && fromIndex < 0) setCarriedId(null);

  const rowCount = items.length;
  const drag = useRowDrag({ scroller, rowCount, viewHeight, isCarrying: fromIndex >= 0 });
  const { scrollY } = drag;
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollY.set(contentOffset.y);
    scheduleOnRN(setTopIndex, Math.max(0, Math.floor(contentOffset.y / PITCH)));
  });

  // These outlast a scroll, so that it draws only the rows that come into view.
  const actions = useMemo<RowActions>(
    () => ({
      lift: setCarriedId,
      drop(id, toIndex) {
        setCarriedId(null);
        if (toIndex !== null) onMove(id, toIndex);
      },
      step(id, toIndex) {
        if (toIndex < 0 || toIndex >= rowCount) return;
        onMove(id, toIndex);
        const [lowest, highest] = [(toIndex + 1) * PITCH - viewHeight, toIndex * PITCH];
        const y = clamp(scrollY.get(), lowest, highest);
        scroller.current?.scrollTo({ y, animated: false });
      },
      remove: onRemove,
    }),
    [onMove, onRemove, rowCount, scrollY, scroller, viewHeight],
  );

  const shownCount = Math.ceil(viewHeight / PITCH) + 2 * spareRows;
  const first = clamp(topIndex - spareRows, 0, rowCount - shownCount);
  const shown = Array.from({ length: shownCount }, (_, offset) => first + offset);
  if (fromIndex >= 0 && fromIndex < first) shown.unshift(fromIndex);
  if (fromIndex >= first + shownCount) shown.push(fromIndex);

  return (
    <Animated.ScrollView
      ref={scroller}
      role="list"
      aria-label={label}
      onScroll={onScroll}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
      style={styles.list}
      contentContainerStyle={{ height: rowCount * PITCH }}
    >
      {shown.map((index) => {
        const item = items[index];
        return (
          item && (
            <ReorderableRow
              key={item.id}
              id={item.id}
              name={nameOf(item)}
              index={index}
              rowCount={rowCount}
              fromIndex={fromIndex}
              drag={drag}
              actions={actions}
              renderRow={renderRow}
            />
          )
        );
      })}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
