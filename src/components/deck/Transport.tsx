import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePlayer } from '@/stores/app/player';
import { colors, radii, space } from '@/theme';

interface TransportProps {
  /** Also the diameter of the play button. */
  height: number;
}

const SKIP_SHARE = 0.8;
const TOGGLE_SHARE = 0.72;

export function Transport({ height }: TransportProps): ReactElement {
  const playing = usePlayer((state) => state.playing);
  const shuffle = usePlayer((state) => state.shuffle);
  const repeat = usePlayer((state) => state.repeat);
  const togglePlay = usePlayer((state) => state.togglePlay);
  const previous = usePlayer((state) => state.previous);
  const next = usePlayer((state) => state.next);
  const toggleShuffle = usePlayer((state) => state.toggleShuffle);
  const cycleRepeat = usePlayer((state) => state.cycleRepeat);
  const skipSize = Math.round(height * SKIP_SHARE);
  const toggleSize = Math.round(height * TOGGLE_SHARE);

  return (
    <View style={[styles.row, { height }]}>
      <IconButton
        icon="shuffle"
        label="Shuffle"
        size={toggleSize}
        active={shuffle}
        onPress={toggleShuffle}
      />
      <IconButton
        icon="play-skip-back"
        label="Previous"
        look="tinted"
        size={skipSize}
        onPress={previous}
      />
      <IconButton
        testID="play-pause"
        icon={playing ? 'pause' : 'play'}
        label={playing ? 'Pause' : 'Play'}
        look="primary"
        size={height}
        onPress={togglePlay}
      />
      <IconButton
        icon="play-skip-forward"
        label="Next"
        look="tinted"
        size={skipSize}
        onPress={next}
      />
      <IconButton
        icon="repeat"
        label={`Repeat ${repeat}`}
        size={toggleSize}
        active={repeat !== 'off'}
        onPress={cycleRepeat}
      >
        {repeat === 'one' && (
          <View style={styles.badge}>
            <Text variant="labelSmall" color={colors.textOnBright} allowFontScaling={false}>
              1
            </Text>
          </View>
        )}
      </IconButton>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: {
    position: 'absolute',
    top: space.xxs,
    right: 0,
    width: space.lg,
    height: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.active,
  },
});
