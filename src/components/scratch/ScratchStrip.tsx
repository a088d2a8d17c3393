import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSettledSpanMs } from '@/components/waveform/useZoom';
import type { ScratchGeometry } from '@/domain/scratch-hand';
import { useDeckView } from '@/stores/app/deck-view';

import { ScratchSurface } from './ScratchSurface';

interface ScratchStripProps {
  /** Of the waveform under it. */
  width: number;
}

/** A clear layer over the scrolling waveform that scratches it one-to-one. */
export function ScratchStrip({ width }: ScratchStripProps): ReactElement {
  const msPerDp = useSettledSpanMs(true) / width;
  const underTurntable = useDeckView((state) => state.surface === 'turntable');
  const geometry = useMemo((): ScratchGeometry => ({ kind: 'strip', msPerDp }), [msPerDp]);
  return (
    <ScratchSurface
      label="Scratch the waveform"
      geometry={geometry}
      hint={underTurntable ? null : 'Rub back and forth. A second finger cuts.'}
      style={StyleSheet.absoluteFill}
    />
  );
}
