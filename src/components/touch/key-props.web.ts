import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

import type { KeyHandlers } from './key-handlers';

interface WebKeyProps extends ViewProps {
  onKeyDown: (event: KeyboardEvent) => void;
  onKeyUp: (event: KeyboardEvent) => void;
}

/** Makes a view focusable and gives it keys, leaving the browser's own shortcuts alone. */
export function keyProps({ onKeyDown, onKeyUp, onBlur }: KeyHandlers): WebKeyProps {
  return {
    tabIndex: 0,
    onKeyDown: (event) => {
      if (event.altKey || event.ctrlKey || event.metaKey) return;
      if (onKeyDown(event.key, event.shiftKey)) event.preventDefault();
    },
    onKeyUp: (event) => onKeyUp?.(event.key),
    onBlur,
  };
}
