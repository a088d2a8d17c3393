import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { settingsStore, useSettings } from '@/stores/app/settings';
import type { SettingsState } from '@/stores/settings.store';

/** The time across the scrolling view. A change of it renders nothing. */
export interface Zoom {
  /** Changes smoothly during a pinch. */
  spanMs: SharedValue<number>;
  /** Remembers a span for Seek mode. */
  settle: (spanMs: number) => void;
}

const spanIn = ({ settings }: SettingsState, scratching: boolean): number =>
  1000 * (scratching ? settings.scratchSpanSec : settings.seekSpanSec);

const settle = (spanMs: number): void =>
  void settingsStore.getState().change({ seekSpanSec: spanMs / 1000 });

/** The span as it was last remembered. */
export const useSettledSpanMs = (scratching: boolean): number =>
  useSettings((state) => spanIn(state, scratching));

export function useZoom(scratching: boolean): Zoom {
  const spanMs = useSharedValue(spanIn(settingsStore.getState(), scratching));
  useEffect(() => {
    const follow = (state: SettingsState): void => spanMs.set(spanIn(state, scratching));
    follow(settingsStore.getState());
    return settingsStore.subscribe(follow);
  }, [spanMs, scratching]);
  return useMemo(() => ({ spanMs, settle }), [spanMs]);
}
