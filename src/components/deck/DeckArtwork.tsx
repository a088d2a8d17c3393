import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { TrackArtwork } from '@/components/track/TrackArtwork';
import type { Track } from '@/domain/models';
import { playhead } from '@/hooks/usePlayhead';
import { usePlayer } from '@/stores/app/player';

interface DeckArtworkProps {
  track: Track;
  size: number;
  radius: number;
}

interface LayerProps extends DeckArtworkProps {
  dissolvesIn: boolean;
  testID: string;
}

function Layer({ dissolvesIn, testID, ...artwork }: LayerProps): ReactElement {
  // The store can name the two tracks a frame before the playhead has heard of the mix.
  const dissolve = useAnimatedStyle(() => ({
    opacity: dissolvesIn ? (playhead.mix.get() ?? 0) : 1,
  }));
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, dissolve]}>
      <TrackArtwork {...artwork} />
    </Animated.View>
  );
}

/**
 * During a mix, the incoming artwork lies over the outgoing with an opacity equal to the
 * crossfade position. Layers are keyed by track, so neither picture reloads as roles change.
 */
export function DeckArtwork({ track, size, radius }: DeckArtworkProps): ReactElement {
  const outgoing = usePlayer((state) => state.outgoingTrack);
  const layers = outgoing && outgoing.id !== track.id ? [outgoing, track] : [track];
  return (
    <View style={{ width: size, height: size }}>
      {layers.map((shown, index) => (
        <Layer
          key={shown.id}
          testID={shown === track ? 'deck-artwork' : 'deck-artwork-outgoing'}
          track={shown}
          size={size}
          radius={radius}
          dissolvesIn={index > 0}
        />
      ))}
    </View>
  );
}
