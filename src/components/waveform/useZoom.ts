import { useCallback, useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { settingsStore, useSettings } from '@/stores/app/settings';

/** The time across the scrolling view. */
export interface Zoom {
  /** Changes smoothly during a pinch. */
  spanMs: SharedValue<number>;
  /** As it was last remembered. */
  settledMs: number;
  /** Remembers a span for Seek mode. */
  settle: (spanMs: number) => void;
}

export function useZoom(scratching: boolean): Zoom {
  const settledMs = useSettings(
    ({ settings }) => (scratching ? settings.scratchSpanSec : settings.seekSpanSec) * 1000,
  );
  const spanMs = useSharedValue(settledMs);
  useEffect(() => spanMs.set(settledMs), [spanMs, settledMs]);

  const settle = useCallback((ms: number) => {
    void settingsStore.getState().change({ seekSpanSec: ms / 1000 });
  }, []);
  return useMemo(() => ({ spanMs, settledMs, settle }), [spanMs, settledMs, settle]);
}
