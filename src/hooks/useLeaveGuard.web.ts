import { useEffect } from 'react';

/** Calls back in place of the browser's Back, and has the browser ask before a reload or a close. */
export function useLeaveGuard(onLeave: (() => void) | null): void {
  useEffect(() => {
    if (!onLeave) return undefined;
    const lifted = new AbortController();
    const { signal } = lifted;
    const onNavigate = (event: NavigateEvent): void => {
      // The app's own way back is a traversal too.
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onLeave();
    };
    if ('navigation' in window)
      window.navigation.addEventListener('navigate', onNavigate, { signal });
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    return () => lifted.abort();
  }, [onLeave]);
}
