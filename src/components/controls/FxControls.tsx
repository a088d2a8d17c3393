import { COLOR_KINDS, type ColorKind } from '@deck-engine/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { EQ_RANGE_DB, FILTER_RANGE } from '@/domain/deck-state';
import { signed } from '@/lib/signed';
import { useControls } from '@/stores/app/controls';
import { usePlayer } from '@/stores/app/player';
import { colors } from '@/theme';
import { controlSizes } from '@/theme/controls';

import { Knob } from './Knob';
import { Pad } from './Pad';
import { PanelRows, type TabProps } from './PanelRows';

const BANDS = [
  ['eqLow', 'Low'],
  ['eqMid', 'Mid'],
  ['eqHigh', 'High'],
] as const;
const EQ_SCALE = { ...EQ_RANGE_DB, step: 1 };
const FILTER_SCALE = { ...FILTER_RANGE, step: 0.02 };
const WET_SCALE = { min: 0, max: 1, step: 0.02 };
const COLOR_NAMES: Record<ColorKind, string> = {
  echo: 'Echo',
  reverb: 'Reverb',
  noise: 'Noise',
  bitcrush: 'Bitcrush',
};

const percent = (share: number): string => `${Math.round(100 * Math.abs(share))}%`;

function filterTexts(filter: number): { shortText: string; valueText: string } {
  if (filter === 0) return { shortText: 'Off', valueText: 'Off' };
  const [shortText, side] = filter < 0 ? ['LP', 'Low-pass'] : ['HP', 'High-pass'];
  return { shortText, valueText: `${side} ${percent(filter)}` };
}

export function FxControls({ tall }: TabProps): ReactElement {
  const deck = usePlayer((state) => state.deckState);
  const change = usePlayer((state) => state.changeDeckState);
  const { colorKind, colorWet, setColor } = useControls((state) => state);
  const size = controlSizes.dial[tall ? 'tall' : 'short'];

  const knobs = (
    <>
      {BANDS.map(([band, name]) => {
        const [killed, gain] = [deck[band] <= EQ_RANGE_DB.min, signed(deck[band], 0)];
        return (
          <Knob
            key={band}
            label={`${name} EQ`}
            name={name}
            value={deck[band]}
            scale={EQ_SCALE}
            shortText={killed ? 'Kill' : gain}
            valueText={killed ? 'Kill' : `${gain} dB`}
            size={size}
            onChange={(gainDb) => change({ [band]: gainDb })}
          />
        );
      })}
      <Knob
        label="Filter"
        name="Filter"
        value={deck.filter}
        scale={FILTER_SCALE}
        {...filterTexts(deck.filter)}
        size={size}
        onChange={(filter) => change({ filter })}
      />
      <Knob
        label="Color FX wet/dry"
        name="Color"
        value={colorWet}
        scale={WET_SCALE}
        shortText={percent(colorWet)}
        valueText={`${COLOR_NAMES[colorKind]} ${percent(colorWet)} wet`}
        size={size}
        onChange={(wet) => setColor(colorKind, wet)}
      />
    </>
  );
  const kinds = (
    <View role="radiogroup" aria-label="Color FX" style={styles.kinds}>
      {COLOR_KINDS.map((kind) => (
        <Pad
          key={kind}
          role="radio"
          label={COLOR_NAMES[kind]}
          active={kind === colorKind}
          color={kind === colorKind ? colors.active : null}
          feel="tick"
          onPress={() => setColor(kind, colorWet)}
        >
          <Text
            variant={tall ? 'label' : 'labelSmall'}
            color={kind === colorKind ? colors.active : colors.textSoft}
            numberOfLines={1}
          >
            {COLOR_NAMES[kind]}
          </Text>
        </Pad>
      ))}
    </View>
  );

  const rows = [
    { name: 'Knobs', content: knobs, weight: 1.7 },
    { name: 'Effect', content: kinds },
  ];
  return <PanelRows tall={tall} rows={rows} />;
}

const styles = StyleSheet.create({
  kinds: { flex: 1, flexDirection: 'row' },
});
