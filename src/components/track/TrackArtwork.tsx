import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { Track } from '@/domain/models';
import { useArtworkUrl } from '@/hooks/useArtworkUrl';
import { colors } from '@/theme';
import { trackColors } from '@/theme/track-colors';

interface TrackArtworkProps {
  track: Pick<Track, 'id' | 'artworkUri'>;
  size: number;
  radius?: number;
  /** Drawn in the middle of the dimmed picture, in place of the placeholder's note. */
  children?: ReactNode;
}

/** A track's picture or, with none, a note on the track's own colours. */
export function TrackArtwork({
  track,
  size,
  radius = size / 4,
  children,
}: TrackArtworkProps): ReactElement {
  const url = useArtworkUrl(track.artworkUri);
  const { lead, second } = trackColors(track.id);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: radius }]}>
      <LinearGradient colors={[lead, second]} start={[0, 0]} end={[1, 1]} style={styles.layer}>
        {!children && <Icon name="musical-notes" size={size * 0.42} color={colors.white} />}
      </LinearGradient>
      {url ? (
        <Image source={url} recyclingKey={url} accessibilityLabel="" style={styles.layer} />
      ) : null}
      <View
        style={[
          styles.layer,
          styles.rim,
          Boolean(children) && styles.dimmed,
          { borderRadius: radius },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  rim: { borderWidth: 1, borderColor: colors.outline },
  dimmed: { backgroundColor: colors.shade },
});
