import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { SummaryForm } from '@/domain/deck-layout';
import type { Track } from '@/domain/models';
import { artistName } from '@/lib/words';
import { colors, glow, radii, space } from '@/theme';
import { trackColors } from '@/theme/track-colors';

import { DeckArtwork } from './DeckArtwork';
import { Readouts } from './Readouts';

interface DeckSummaryProps {
  track: Track;
  height: number;
  form: SummaryForm;
  showsArtwork: boolean;
}

/** The artwork's frame: its padding and its outline. */
const FRAME = space.xs + 1;
const FRAME_RADII = { large: radii.card, small: radii.lg, line: radii.md };

/** Artwork, title, artist, tempo and key. */
export function DeckSummary({ track, height, form, showsArtwork }: DeckSummaryProps): ReactElement {
  const large = form === 'large';
  const radius = FRAME_RADII[form];
  // The band's height is fixed, and only the large one has room for larger text.
  const maxFontSizeMultiplier = large ? 1.15 : 1.05;
  return (
    <View style={styles.summary}>
      {showsArtwork && (
        <View
          style={[
            styles.frame,
            { borderRadius: radius, boxShadow: glow(trackColors(track.id).lead, 0.4, 24) },
          ]}
        >
          <DeckArtwork track={track} size={height - 2 * FRAME} radius={radius - FRAME} />
        </View>
      )}
      <View style={form === 'line' ? styles.line : styles.column}>
        <View style={form === 'line' && styles.lineNames}>
          <Text
            role="heading"
            variant={large ? 'title' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {track.title}
          </Text>
          <Text
            color={colors.textSoft}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {artistName(track)}
          </Text>
        </View>
        <Readouts track={track} form={form} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', gap: space.md },
  frame: {
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.glass,
  },
  column: { flex: 1, justifyContent: 'space-between', paddingTop: space.xxs },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lineNames: { flex: 1 },
});
