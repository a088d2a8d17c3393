import type { ReactElement } from 'react';

import type { BandPaths, WaveformLook } from '@/domain/waveform-shape';
import { waveformColors } from '@/theme/waveform';

import { PlainPath } from './PlainPath';

interface BandsProps {
  paths: BandPaths;
  look: WaveformLook;
}

const BAR_WIDTH = 1.5;

/** Lows, mids and highs, painted one over another inside an `Svg`. */
export function Bands({ paths, look }: BandsProps): ReactElement[] {
  return waveformColors.bands.map((color, band) =>
    look === 'bars' ? (
      <PlainPath
        key={color}
        d={paths[band] ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={BAR_WIDTH}
      />
    ) : (
      <PlainPath key={color} d={paths[band] ?? ''} fill={color} />
    ),
  );
}
