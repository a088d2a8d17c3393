import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Controls that the space bar presses. */
const PRESSABLE = 'button, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]';

/**
 * A control reached by the keyboard keeps the space bar for itself. One that only has the focus
 * because it was clicked does not.
 */
export function useSpaceKey(onSpace: () => void): void {
  useFocusEffect(
    useCallback(() => {
      let controlHasSpace = false;
      const onFocus = ({ target }: FocusEvent): void => {
        controlHasSpace =
          target instanceof Element && target.matches(`:is(${PRESSABLE}):focus-visible`);
      };
      const onKeyDown = (event: KeyboardEvent): void => {
        if (event.key !== ' ' || (controlHasSpace && event.target !== document.body)) return;
        event.preventDefault();
        event.stopPropagation();
        if (!event.repeat) onSpace();
      };
      window.addEventListener('focusin', onFocus);
      window.addEventListener('keydown', onKeyDown, { capture: true });
      return () => {
        window.removeEventListener('focusin', onFocus);
        window.removeEventListener('keydown', onKeyDown, { capture: true });
      };
    }, [onSpace]),
  );
}
