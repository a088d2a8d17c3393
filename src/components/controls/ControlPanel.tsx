import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useControls } from '@/stores/app/controls';
import { usePlayer } from '@/stores/app/player';
import { colors, radii } from '@/theme';
import { controlSizes } from '@/theme/controls';

import { CuePads } from './CuePads';
import { FxControls } from './FxControls';
import { LoopControls } from './LoopControls';
import type { TabProps } from './PanelRows';
import { PanelTab } from './PanelTab';
import { SfxPads } from './SfxPads';
import { TempoControls } from './TempoControls';

interface ControlPanelProps {
  height: number;
  /** Only the tabs show. */
  folded: boolean;
  /** Given where the panel shares its room with a scratch surface. */
  onFoldedChange?: ((folded: boolean) => void) | undefined;
}

const TABS = ['Cues', 'Loop', 'Tempo', 'FX', 'SFX'] as const;
type Tab = (typeof TABS)[number];

const CONTENT: Record<Tab, ComponentType<TabProps>> = {
  Cues: CuePads,
  Loop: LoopControls,
  Tempo: TempoControls,
  FX: FxControls,
  SFX: SfxPads,
};

/** The tabs whose settings are changing the sound. */
function useTabsInUse(): Partial<Record<Tab, boolean>> {
  const colored = useControls((state) => state.colorWet > 0);
  const shaped = usePlayer(({ deckState: { eqLow, eqMid, eqHigh, filter } }) =>
    [eqLow, eqMid, eqHigh, filter].some(Boolean),
  );
  return {
    Loop: useControls((state) => state.activeLoop !== null),
    Tempo: usePlayer(({ deckState }) => deckState.tempoPct !== 0 || deckState.keySemitones !== 0),
    FX: colored || shaped,
  };
}

export function ControlPanel({ height, folded, onFoldedChange }: ControlPanelProps): ReactElement {
  const [chosen, setChosen] = useState<Tab>('Cues');
  const inUse = useTabsInUse();
  const prepareSfx = useControls((state) => state.prepareSfx);
  useEffect(() => prepareSfx(), [prepareSfx]);
  const Content = CONTENT[chosen];

  return (
    <View style={[styles.panel, { height }]}>
      <View style={styles.header}>
        <View role="tablist" aria-label="Deck controls" style={styles.tabs}>
          {TABS.map((tab) => (
            <PanelTab
              key={tab}
              label={tab}
              selected={tab === chosen && !folded}
              inUse={inUse[tab] ?? false}
              onPress={() => {
                setChosen(tab);
                onFoldedChange?.(false);
              }}
            />
          ))}
        </View>
        {onFoldedChange && (
          <IconButton
            icon={folded ? 'chevron-up' : 'chevron-down'}
            label={folded ? 'Show controls' : 'Hide controls'}
            look="bare"
            onPress={() => onFoldedChange(!folded)}
          />
        )}
      </View>
      {!folded && (
        <View style={styles.content}>
          <Content tall={height >= controlSizes.tallPanel} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row' },
  tabs: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, borderTopWidth: 1, borderTopColor: colors.hairline },
});
