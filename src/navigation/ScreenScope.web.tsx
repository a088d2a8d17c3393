import { useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import { useDeckView } from '@/stores/app/deck-view';

import type { ScreenScopeProps } from './ScreenScope';

const FILL: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 };
/** It keeps its layout and scroll position, and takes no part in the Deck's frames. */
const UNSEEN: CSSProperties = { ...FILL, contentVisibility: 'hidden' };

/** Keeps the Tab key out of a covered screen, and gives the focus back when it is uncovered. */
export function ScreenScope({ routeKey, children }: ScreenScopeProps): ReactElement {
  const onTop = useIsFocused();
  const underDeck = useNavigationState(
    ({ routes }) =>
      routes.findIndex(({ key }) => key === routeKey) <
      routes.findLastIndex(({ name }) => name === 'deck'),
  );
  const unseen = useDeckView((state) => underDeck && state.fillsScreen);
  const lastFocused = useRef<HTMLElement | null>(null);

  useEffect(() => {
    // Focusing a text field would raise a phone's keyboard unasked.
    if (onTop && !lastFocused.current?.matches('input, textarea'))
      lastFocused.current?.focus({ preventScroll: true });
  }, [onTop]);

  return (
    <div
      inert={!onTop}
      onFocus={(event) => (lastFocused.current = event.target)}
      style={unseen ? UNSEEN : FILL}
    >
      {children}
    </div>
  );
}
