import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function useDismissKey(onDismiss: () => void): void {
  useFocusEffect(
    useCallback(() => {
      // On key-up, like the confirm dialog, which takes the key first while it shows.
      const onKeyUp = (event: KeyboardEvent): void => {
        if (event.key === 'Escape') onDismiss();
      };
      window.addEventListener('keyup', onKeyUp);
      return () => window.removeEventListener('keyup', onKeyUp);
    }, [onDismiss]),
  );
}
