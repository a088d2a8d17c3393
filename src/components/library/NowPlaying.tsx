import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { TRACK_BODY } from '@/components/track/track-body';
import { TrackArtwork } from '@/components/track/TrackArtwork';
import { IconButton } from '@/components/ui/IconButton';
import { MovingView } from '@/components/ui/MovingView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isNeutral } from '@/domain/deck-state';
import { playhead } from '@/hooks/usePlayhead';
import { artistName } from '@/lib/words';
import { playerStore, usePlayer } from '@/stores/app/player';
import { colors, gradients, radii, shadows, sizes, space } from '@/theme';

/** About one for each dp of the line, so that it is redrawn only when it visibly grows. */
const PROGRESS_STEPS = 400;

function ProgressLine({ durationMs }: { durationMs: number }): ReactElement {
  const played = useDerivedValue(
    () =>
      Math.round(Math.min(1, playhead.positionMs.get() / durationMs) * PROGRESS_STEPS) /
      PROGRESS_STEPS,
  );
  const grow = useAnimatedStyle(() => ({ transform: [{ scaleX: played.get() }] }));
  return (
    <View style={styles.rail}>
      <MovingView style={[styles.line, grow]}>
        <LinearGradient
          colors={gradients.signature}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.fill}
        />
      </MovingView>
    </View>
  );
}

/** The capsule above the tab bar. It is absent while the deck is empty. */
export function NowPlaying(): ReactElement | null {
  const track = usePlayer((state) => state.track);
  const playing = usePlayer((state) => state.playing);
  const adjusted = usePlayer((state) => !isNeutral(state.deckState));
  const { previous, togglePlay, next } = playerStore.getState();
  if (!track) return null;

  return (
    <View style={styles.capsule}>
      <Touchable
        testID="now-playing"
        label={`Open the Deck: ${track.title}, ${artistName(track)}${adjusted ? ', sound adjusted' : ''}`}
        onPress={() => router.navigate('/deck')}
        style={styles.body}
      >
        <View>
          <TrackArtwork track={track} size={48} />
          {adjusted && <View style={styles.dot} />}
        </View>
        <View style={styles.fill}>
          <Text variant="subheading" numberOfLines={1}>
            {track.title}
          </Text>
          <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
            {artistName(track)}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="play-skip-back" look="bare" label="Previous" onPress={previous} />
      <IconButton
        icon={playing ? 'pause' : 'play'}
        look="primary"
        label={playing ? 'Pause' : 'Play'}
        onPress={togglePlay}
      />
      <IconButton icon="play-skip-forward" look="bare" label="Next" onPress={next} />
      <ProgressLine durationMs={Math.max(1, track.durationMs)} />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.capsule,
    paddingRight: space.xxs,
    overflow: 'hidden',
    borderRadius: radii.card - 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.floating,
    boxShadow: shadows.floating,
  },
  body: TRACK_BODY,
  fill: { flex: 1 },
  dot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.floating,
    backgroundColor: colors.active,
  },
  rail: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2.5,
    backgroundColor: colors.hairline,
    pointerEvents: 'none',
  },
  line: { flex: 1, transformOrigin: 'left' },
});
