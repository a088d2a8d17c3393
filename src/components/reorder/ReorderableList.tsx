import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes } from '@/theme';

import { ReorderableRow } from './ReorderableRow';
import { useRowDrag } from './useRowDrag';

interface ReorderableListProps<Item> {
  label: string;
  items: readonly Item[];
  /** What a screen reader calls a row. */
  nameOf: (item: Item) => string;
  /** A row of `sizes.trackRow`, which puts the drag handle where it likes. */
  renderRow: (item: Item, handle: ReactNode, index: number) => ReactNode;
  /** Both must change `items` at once. */
  onMove: (id: string, toIndex: number) => void;
  onRemove: (id: string) => void;
}

const PITCH = sizes.trackRowPitch;
/** Rows kept ready beyond each edge, for a fling to land on. */
const SPARE_ROWS = 4;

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
  const [viewHeight, setViewHeight] = useState(screen.height);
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

  function moveInView(id: string, toIndex: number): void {
    if (toIndex < 0 || toIndex >= rowCount) return;
    onMove(id, toIndex);
    const y = Math.min(
      toIndex * PITCH,
      Math.max(scrollY.get(), (toIndex + 1) * PITCH - viewHeight),
    );
    scroller.current?.scrollTo({ y, animated: false });
  }

  const shownCount = Math.ceil(viewHeight / PITCH) + 1 + 2 * SPARE_ROWS;
  const first = Math.max(0, Math.min(topIndex - SPARE_ROWS, rowCount - shownCount));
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
              name={nameOf(item)}
              index={index}
              rowCount={rowCount}
              fromIndex={fromIndex}
              drag={drag}
              onLift={() => setCarriedId(item.id)}
              onDrop={(toIndex) => {
                setCarriedId(null);
                if (toIndex !== null) onMove(item.id, toIndex);
              }}
              onStep={(toIndex) => moveInView(item.id, toIndex)}
              onRemove={() => onRemove(item.id)}
            >
              {(handle) => renderRow(item, handle, index)}
            </ReorderableRow>
          )
        );
      })}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
