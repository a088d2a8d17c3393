import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { keyProps } from '@/components/touch/key-props';
import { Icon } from '@/components/ui/Icon';
import { colors, iconSizes, sizes } from '@/theme';

interface DragHandleProps {
  gesture: PanGesture;
  name: string;
  index: number;
  rowCount: number;
  isCarried: boolean;
  onStep: (toIndex: number) => void;
  onRemove: () => void;
}

/** The grip of a row. It also does by keyboard and screen reader what dragging and swiping do. */
export function DragHandle({
  gesture,
  name,
  index,
  rowCount,
  isCarried,
  onStep,
  onRemove,
}: DragHandleProps): ReactElement {
  const actions = [
    { name: 'moveUp', label: 'Move up', keys: ['ArrowUp'], run: () => onStep(index - 1) },
    { name: 'moveDown', label: 'Move down', keys: ['ArrowDown'], run: () => onStep(index + 1) },
    { name: 'remove', label: 'Remove', keys: ['Delete', 'Backspace'], run: onRemove },
  ];

  function onKeyDown(key: string): boolean {
    const action = actions.find(({ keys }) => keys.includes(key));
    action?.run();
    return action !== undefined;
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={`Reorder ${name}, ${index + 1} of ${rowCount}`}
        accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find((action) => action.name === nativeEvent.actionName)?.run()
        }
        {...keyProps({ onKeyDown })}
        style={styles.handle}
      >
        <Icon
          name="reorder-three"
          size={iconSizes.lg}
          color={isCarried ? colors.active : colors.textMuted}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
