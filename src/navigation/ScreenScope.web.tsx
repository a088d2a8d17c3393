import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import type { ScreenScopeProps } from './ScreenScope';

const FILL: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 };

/** Keeps the Tab key out of a covered screen, and gives the focus back when it is uncovered. */
export function ScreenScope({ children }: ScreenScopeProps): ReactElement {
  const onTop = useIsFocused();
  const lastFocused = useRef<HTMLElement | null>(null);

  useEffect(() => {
    // Focusing a text field would raise a phone's keyboard unasked.
    if (onTop && !lastFocused.current?.matches('input, textarea'))
      lastFocused.current?.focus({ preventScroll: true });
  }, [onTop]);

  return (
    <div inert={!onTop} onFocus={(event) => (lastFocused.current = event.target)} style={FILL}>
      {children}
    </div>
  );
}
