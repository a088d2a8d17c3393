import type { ViewProps } from 'react-native';

/** What the phone's and the browser's `PressArea` both take. */
export interface PressAreaProps extends ViewProps {
  disabled: boolean;
  /** Whether the press outlasts the finger's wandering, as a held pad's must. */
  holds: boolean;
  onPressedChange: (pressed: boolean) => void;
  onPress: () => void;
  onLongPress: (() => void) | undefined;
}

export const LONG_PRESS_MS = 450;
/** A finger that moves further than this is scrolling or swiping, not pressing. */
export const PRESS_SLOP = 14;
