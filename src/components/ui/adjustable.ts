import { Platform, type ViewProps } from 'react-native';

import { clamp } from '@/domain/clamp';

export interface Adjustable {
  label: string;
  value: number;
  min: number;
  max: number;
  /** One arrow key or screen-reader swipe. A page key moves ten. */
  step: number;
  /** The value as it is read out, such as "8 seconds". */
  valueText: string;
  onAdjust: (value: number) => void;
}

const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

/** View props that make a slider or knob work by keyboard and by screen reader. */
export function adjustableProps({
  label,
  value,
  min,
  max,
  step,
  valueText,
  onAdjust,
}: Adjustable): ViewProps {
  const move = (steps: number): void => onAdjust(clamp(value + steps * step, min, max));
  const shared: ViewProps = {
    accessible: true,
    tabIndex: 0,
    'aria-label': label,
    'aria-valuetext': valueText,
  };

  if (Platform.OS !== 'web') {
    // Phones take only whole numbers for a range, so they are given the text alone.
    return {
      ...shared,
      accessibilityRole: 'adjustable',
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) =>
        move(nativeEvent.actionName === 'increment' ? 1 : -1),
    };
  }

  const keyboard = {
    onKeyDown: (event: { key: string; preventDefault: () => void }) => {
      const steps = STEPS_BY_KEY[event.key];
      if (steps === undefined) return;
      event.preventDefault();
      move(steps);
    },
  };
  return {
    ...shared,
    ...keyboard,
    role: 'slider',
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
  };
}
