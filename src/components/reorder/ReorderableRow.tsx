import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/domain/clamp';
import { displacedIndex } from '@/domain/reorder';
import { haptic } from '@/lib/haptics';
import { colors, durationsMs, radii, shadows, sizes } from '@/theme';

import { DragHandle } from './DragHandle';
import { SwipeToRemove } from './SwipeToRemove';
import type { RowDrag } from './useRowDrag';

export interface RowActions {
  lift: (id: string) => void;
  /** With null the drag was called off, or ended where it began. */
  drop: (id: string, toIndex: number | null) => void;
  /** A move by keyboard or screen reader. */
  step: (id: string, toIndex: number) => void;
  remove: (id: string) => void;
}

interface ReorderableRowProps {
  id: string;
  name: string;
  index: number;
  rowCount: number;
  /** Of the row being carried, or −1. */
  fromIndex: number;
  drag: RowDrag;
  actions: RowActions;
  renderRow: (index: number, handle: ReactNode) => ReactNode;
}

const PITCH = sizes.trackRowPitch;
const SLIDE = { duration: durationsMs.quick };

export const ReorderableRow = memo(function ReorderableRow({
  id,
  name,
  index,
  rowCount,
  fromIndex,
  drag: { scrollY, visibleTop, top, toIndex },
  actions: { lift, drop, step, remove },
  renderRow,
}: ReorderableRowProps): ReactElement {
  const isCarried = index === fromIndex;
  /** From the finger to the row's top. A pan's own translation leaves out its first moves. */
  const grip = useSharedValue(0);
  const onRemove = (): void => remove(id);

  const carry = Gesture.Pan()
    // Sooner than the list would start to scroll.
    .minDistance(1)
    .onBegin(({ absoluteY }) => grip.set(index * PITCH - scrollY.get() - absoluteY))
    .onStart(({ absoluteY }) => {
      visibleTop.set(grip.get() + absoluteY);
      scheduleOnRN(haptic, 'tick');
      scheduleOnRN(lift, id);
    })
    .onUpdate(({ absoluteY }) => visibleTop.set(grip.get() + absoluteY))
    .onEnd((_event, completed) => {
      // From the finger's last move, which `toIndex` follows only on the next frame.
      const landing = Math.round((scrollY.get() + visibleTop.get()) / PITCH);
      const within = clamp(landing, 0, rowCount - 1);
      scheduleOnRN(drop, id, completed && within !== index ? within : null);
    });

  // The place is a transform alone, so the new order and the end of the drag arrive as one change.
  const place = useAnimatedStyle(() => {
    const slot = fromIndex < 0 ? index : displacedIndex(index, fromIndex, toIndex.get());
    return { transform: [{ translateY: isCarried ? top.get() : withTiming(slot * PITCH, SLIDE) }] };
  });

  return (
    <Animated.View role="listitem" style={[styles.row, isCarried && styles.carried, place]}>
      <SwipeToRemove onRemove={onRemove}>
        {renderRow(
          index,
          <DragHandle
            gesture={carry}
            name={name}
            index={index}
            rowCount={rowCount}
            isCarried={isCarried}
            onStep={(to) => step(id, to)}
            onRemove={onRemove}
          />,
        )}
      </SwipeToRemove>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: sizes.gutter, right: sizes.gutter },
  carried: {
    zIndex: 1,
    borderRadius: radii.inner,
    backgroundColor: colors.cardSolid,
    boxShadow: shadows.active,
  },
});
