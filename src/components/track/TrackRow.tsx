import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Track } from '@/domain/models';
import { effectiveBpm, effectiveKey } from '@/domain/track';
import { artistName } from '@/lib/words';
import { formatTime } from '@/lib/time';
import { colors, radii, sizes, space } from '@/theme';

import { TRACK_BODY } from './track-body';
import { TrackArtwork } from './TrackArtwork';
import { TrackFigures } from './TrackFigures';

interface TrackRowProps {
  track: Track;
  /** Whether it is the track on the deck. */
  current?: boolean;
  /** Shows the BPM and key. */
  figures?: boolean;
  onPress: () => void;
  onLongPress?: (() => void) | undefined;
  /** Controls at the end of the row, outside the part that is pressed. */
  trailing?: ReactNode;
  testID?: string;
}

const ARTWORK = 56;

function describe(track: Track): string {
  const bpm = effectiveBpm(track);
  const key = effectiveKey(track);
  return [
    track.title,
    artistName(track),
    formatTime(track.durationMs),
    bpm && `${Math.round(bpm)} BPM`,
    key,
  ]
    .filter(Boolean)
    .join(', ');
}

/** It is `sizes.trackRow` tall, with no margins. */
export function TrackRow({
  track,
  current = false,
  figures = false,
  onPress,
  onLongPress,
  trailing,
  testID,
}: TrackRowProps): ReactElement {
  return (
    <View testID={testID} style={[styles.row, current && styles.current]}>
      <Touchable
        label={describe(track)}
        active={current || undefined}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.body, !trailing && styles.bodyAlone]}
      >
        <TrackArtwork track={track} size={ARTWORK}>
          {current && <Icon name="pulse" color={colors.white} />}
        </TrackArtwork>
        <View style={styles.words}>
          <Text
            variant="bodyStrong"
            color={current ? colors.active : colors.text}
            numberOfLines={1}
          >
            {track.title}
          </Text>
          <View style={styles.details}>
            <Text
              variant="caption"
              color={colors.textMuted}
              numberOfLines={1}
              style={styles.artist}
            >
              {artistName(track)}
            </Text>
            <Text variant="caption" color={colors.textMuted} style={styles.duration}>
              {`\u00A0· ${formatTime(track.durationMs)}`}
            </Text>
          </View>
        </View>
        {figures && <TrackFigures track={track} />}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.trackRow,
    borderRadius: radii.inner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.activeOutline, backgroundColor: colors.cardCurrent },
  body: TRACK_BODY,
  bodyAlone: { paddingRight: space.lg },
  words: { flex: 1, gap: space.xs },
  details: { flexDirection: 'row' },
  artist: { flexShrink: 1 },
  duration: { flexShrink: 0 },
});
