import type { KeyboardEvent, MouseEvent } from 'react';
import type { ViewProps } from 'react-native';

import type { KeyHandlers } from './key-handlers';

interface WebKeyProps extends ViewProps {
  onKeyDown: (event: KeyboardEvent) => void;
  onKeyUp: (event: KeyboardEvent) => void;
  onClick: (event: MouseEvent) => void;
}

/** Makes a view focusable and gives it keys, leaving the browser's own shortcuts alone. */
export function keyProps({ onKeyDown, onKeyUp, onBlur, onActivate }: KeyHandlers): WebKeyProps {
  return {
    tabIndex: 0,
    onKeyDown: (event) => {
      if (event.altKey || event.ctrlKey || event.metaKey) return;
      if (onKeyDown(event.key, event.shiftKey)) event.preventDefault();
    },
    onKeyUp: (event) => onKeyUp?.(event.key),
    onBlur,
    // A click that no pointer made has no count of clicks.
    onClick: (event) => event.detail === 0 && onActivate?.(),
  };
}
