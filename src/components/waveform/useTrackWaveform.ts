import { useEffect, useState } from 'react';

import type { TrackWaveform } from '@/domain/waveform-detail';
import { analysisStore } from '@/stores/app/analysis';

/** A track's waveform as far as it is known, or null while nothing is. */
export function useTrackWaveform(trackId: string): TrackWaveform | null {
  const [known, setKnown] = useState<{ trackId: string; waveform: TrackWaveform } | null>(null);
  useEffect(
    () =>
      analysisStore
        .getState()
        .watchWaveform(trackId, (waveform) => setKnown({ trackId, waveform })),
    [trackId],
  );
  return known?.trackId === trackId ? known.waveform : null;
}
