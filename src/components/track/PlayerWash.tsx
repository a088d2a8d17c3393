import type { ReactElement } from 'react';

import { Wash } from '@/components/ui/Wash';
import { playhead } from '@/hooks/usePlayhead';
import { usePlayer } from '@/stores/app/player';

/** The wash of the track on the deck, which dissolves into the next one's during a mix. */
export function PlayerWash(): ReactElement {
  const trackId = usePlayer((state) => state.track?.id ?? null);
  const outgoingTrackId = usePlayer((state) => state.outgoingTrack?.id);
  return <Wash trackId={trackId} outgoingTrackId={outgoingTrackId} mix={playhead.mix} />;
}
