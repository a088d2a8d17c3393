import { useCallback, useEffect, useState } from 'react';

import { playerStore } from '@/stores/app/player';

interface UndoJump {
  /** Where the last jump began, while it can be undone. */
  fromMs: number | null;
  onJumped: (fromMs: number) => void;
  undo: () => void;
}

const OFFER_MS = 5000;

export function useUndoJump(trackId: string): UndoJump {
  const [jump, setJump] = useState<{ trackId: string; fromMs: number } | null>(null);
  useEffect(() => {
    if (!jump) return undefined;
    const timer = setTimeout(() => setJump(null), OFFER_MS);
    return () => clearTimeout(timer);
  }, [jump]);

  const fromMs = jump?.trackId === trackId ? jump.fromMs : null;
  return {
    fromMs,
    onJumped: useCallback((ms) => setJump({ trackId, fromMs: ms }), [trackId]),
    undo: () => {
      if (fromMs !== null) playerStore.getState().seek(fromMs);
      setJump(null);
    },
  };
}
