import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Track } from '@/domain/models';
import { effectiveBpm, effectiveKey } from '@/domain/track';
import { colors, radii, space } from '@/theme';
import { keyColor } from '@/theme/track-colors';

interface TrackFiguresProps {
  track: Track;
}

/** A track's BPM over its key. Either is left out while it is unknown. */
export function TrackFigures({ track }: TrackFiguresProps): ReactElement {
  const bpm = effectiveBpm(track);
  const key = effectiveKey(track);
  return (
    <View style={styles.figures}>
      {bpm !== null && (
        <Text variant="numberStrong">
          {Math.round(bpm)}
          <Text variant="unit" color={colors.textMuted}>
            {' BPM'}
          </Text>
        </Text>
      )}
      {key !== null && (
        <View style={[styles.key, { backgroundColor: keyColor(key, 0.16) }]}>
          <Text variant="numberSmall" color={keyColor(key)}>
            {key}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: space.xxs },
  key: {
    minWidth: 34,
    alignItems: 'center',
    paddingVertical: 1,
    paddingHorizontal: space.xs,
    borderRadius: radii.xs,
  },
});
