import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SummaryForm } from '@/domain/deck-layout';
import { deckBpm, deckKey } from '@/domain/deck-state';
import type { Track } from '@/domain/models';
import { signed } from '@/lib/signed';
import { usePlayer } from '@/stores/app/player';
import { colors, iconSizes, radii, space, tint } from '@/theme';
import { keyColor } from '@/theme/track-colors';

interface ReadoutsProps {
  track: Track;
  form: SummaryForm;
}

interface ReadoutProps {
  form: SummaryForm;
  name: 'BPM' | 'KEY';
  value: string | null;
  color: string;
  /** How far the user has moved it, such as "+2". */
  shift: string | null;
  locked: boolean;
  testID: string;
}

const MAX_FONT_SCALE = 1.1;

function Readout({ form, name, value, color, shift, locked, testID }: ReadoutProps): ReactElement {
  const large = form === 'large';
  const shownShift = form === 'line' ? null : shift;
  const figure = (
    <Text
      testID={testID}
      variant={large ? 'readout' : 'numberStrong'}
      color={value ? color : colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {value ?? '–'}
    </Text>
  );
  // A key's code and colour say what it is, where there is no room for its name.
  const caption = (large || name === 'BPM' || !value) && (
    <Text variant="labelSmall" color={colors.textMuted} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {name}
    </Text>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[name, value ?? 'unknown', shift, locked && 'locked'].filter(Boolean).join(' ')}
      style={[styles.readout, large ? styles.large : styles.small]}
    >
      <View style={styles.top}>
        {!large && figure}
        {caption}
        {(locked || shownShift) && (
          <View style={styles.marks}>
            {locked && <Icon name="lock-closed" size={iconSizes.xs - 2} color={colors.active} />}
            {shownShift && (
              <Text
                variant="unit"
                color={colors.active}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {shownShift}
              </Text>
            )}
          </View>
        )}
      </View>
      {large && figure}
    </View>
  );
}

/** The tempo and key that are heard. */
export function Readouts({ track, form }: ReadoutsProps): ReactElement {
  const deck = usePlayer((state) => state.deckState);
  const bpm = deckBpm(track, deck);
  const key = deckKey(track, deck);
  return (
    <View style={styles.readouts}>
      <Readout
        form={form}
        name="BPM"
        value={bpm === null ? null : String(Number(bpm.toFixed(1)))}
        color={colors.text}
        shift={deck.tempoPct === 0 ? null : `${signed(deck.tempoPct, 1)}%`}
        locked={deck.tempoLocked}
        testID="deck-bpm"
      />
      <Readout
        form={form}
        name="KEY"
        value={key}
        color={key ? keyColor(key) : colors.text}
        shift={deck.keySemitones === 0 ? null : signed(deck.keySemitones, 0)}
        locked={deck.keyLocked}
        testID="deck-key"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readouts: { flexDirection: 'row', gap: space.sm },
  readout: {
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: tint(colors.sunken, 0.6),
  },
  large: { flex: 1, height: 54, paddingHorizontal: space.sm + space.xxs, borderRadius: radii.md },
  small: {
    flexGrow: 1,
    flexShrink: 1,
    height: 32,
    paddingHorizontal: space.sm,
    borderRadius: radii.sm,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  marks: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xxs,
  },
});
