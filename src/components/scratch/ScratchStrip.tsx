import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScratchGeometry } from '@/domain/scratch-hand';
import { useDeckView } from '@/stores/app/deck-view';

import { ScratchSurface } from './ScratchSurface';

interface ScratchStripProps {
  /** The scale of the waveform under it. */
  msPerDp: number;
}

/** A clear layer over the scrolling waveform that scratches it one-to-one. */
export function ScratchStrip({ msPerDp }: ScratchStripProps): ReactElement {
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
