import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Slider } from '@/components/ui/Slider';
import { KEY_RANGE_SEMITONES, KEY_RESET, TEMPO_RANGE_PCT, TEMPO_RESET } from '@/domain/deck-state';
import { signed } from '@/lib/signed';
import { usePlayer } from '@/stores/app/player';

import { PanelRows, type TabProps } from './PanelRows';
import { Stepper } from './Stepper';
import { ValueLabel } from './ValueLabel';

/** The slider moves by whole percents, and the buttons reach everything in between. */
const FINE_STEP_PCT = 0.1;

export function TempoControls({ tall }: TabProps): ReactElement {
  const deck = usePlayer((state) => state.deckState);
  const change = usePlayer((state) => state.changeDeckState);
  const tempoText = `${signed(deck.tempoPct, deck.tempoPct < 100 ? 1 : 0)}%`;
  const setTempo = (tempoPct: number): void => change({ tempoPct });

  const slider = (
    <>
      {!tall && <ValueLabel name="Tempo" text={tempoText} changed={deck.tempoPct !== 0} />}
      <Slider
        label="Tempo"
        value={deck.tempoPct}
        {...TEMPO_RANGE_PCT}
        step={1}
        neutral={0}
        valueText={tempoText}
        onChange={setTempo}
        style={styles.slider}
      />
    </>
  );
  const tempo = (
    <Stepper
      name="Tempo"
      value={deck.tempoPct}
      valueText={tempoText}
      range={TEMPO_RANGE_PCT}
      step={FINE_STEP_PCT}
      locked={deck.tempoLocked}
      onChange={setTempo}
      onLockedChange={(tempoLocked) => change({ tempoLocked })}
      onReset={() => change(TEMPO_RESET)}
    />
  );
  const key = (
    <Stepper
      name="Key"
      value={deck.keySemitones}
      valueText={signed(deck.keySemitones, 0)}
      range={KEY_RANGE_SEMITONES}
      step={1}
      locked={deck.keyLocked}
      onChange={(keySemitones) => change({ keySemitones })}
      onLockedChange={(keyLocked) => change({ keyLocked })}
      onReset={() => change(KEY_RESET)}
    />
  );

  const rows = [
    { name: 'Slider', content: slider },
    { name: 'Fine', content: tempo },
    { name: 'Key', content: key },
  ];
  return <PanelRows tall={tall} rows={rows} />;
}

const styles = StyleSheet.create({
  slider: { flex: 4, alignSelf: 'center' },
});
