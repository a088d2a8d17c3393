import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ControlPanel } from '@/components/controls/ControlPanel';
import { ScratchPads } from '@/components/scratch/ScratchPads';
import { Turntable } from '@/components/scratch/Turntable';
import { WaveformCard } from '@/components/waveform/WaveformCard';
import { deckLayout } from '@/domain/deck-layout';
import type { Track } from '@/domain/models';
import type { DropToClose } from '@/hooks/useDropToClose';
import { useControls } from '@/stores/app/controls';
import { useDeckView } from '@/stores/app/deck-view';
import { usePlayer } from '@/stores/app/player';

import { DeckActions } from './DeckActions';
import { DeckArtwork } from './DeckArtwork';
import { DeckHeader } from './DeckHeader';
import { DeckSummary } from './DeckSummary';
import { Transport } from './Transport';

interface DeckBandsProps {
  track: Track;
  width: number;
  height: number;
  closing: DropToClose;
}

/** The Deck from top to bottom. Bands keep their place in the tree, so none remounts under a finger. */
export function DeckBands({ track, width, height, closing }: DeckBandsProps): ReactElement {
  const mode = useDeckView((state) => state.mode);
  const setMode = useDeckView((state) => state.setMode);
  const onTurntable = useDeckView((state) => state.surface === 'turntable');
  const folded = useDeckView((state) => state.panelFolded);
  const setFolded = useDeckView((state) => state.setPanelFolded);
  const cues = useControls((state) => state.cues);
  const loop = useControls((state) => state.activeLoop);
  const playing = usePlayer((state) => state.playing);
  const layout = deckLayout({ width, height }, onTurntable ? 'turntable' : mode, folded);

  return (
    <View style={[styles.bands, { width, height, gap: layout.gap }]}>
      <DeckHeader trackId={track.id} width={width} onClose={closing.close} />
      {/* Only the title band closes the Deck, so that no drag on a surface can. */}
      <GestureDetector gesture={closing.pullDown}>
        <View collapsable={false} style={{ height: layout.summary }}>
          <DeckSummary
            track={track}
            height={layout.summary}
            form={layout.summaryForm}
            showsArtwork={!onTurntable}
          />
        </View>
      </GestureDetector>
      {onTurntable && (
        <View style={[styles.turntable, { gap: layout.gap }]}>
          {layout.pads === 0 && (
            <View style={[styles.padColumn, { height: layout.turntable }]}>
              <ScratchPads />
            </View>
          )}
          <Turntable
            size={layout.turntable}
            playing={playing}
            renderLabel={(size) => <DeckArtwork track={track} size={size} radius={size / 2} />}
          />
        </View>
      )}
      <WaveformCard
        width={width}
        height={layout.card}
        track={track}
        mode={onTurntable ? 'scratch' : mode}
        onModeChange={setMode}
        cues={cues}
        loop={loop}
        layout={onTurntable ? 'slim' : 'full'}
      />
      {layout.pads > 0 && <ScratchPads height={layout.pads} zoom={!onTurntable} />}
      <Transport height={layout.transport} />
      <ControlPanel
        height={layout.panel}
        folded={layout.panelFolds && folded}
        onFoldedChange={layout.panelFolds ? setFolded : undefined}
      />
      {layout.showsActions && <DeckActions />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two fingers are usual here, and a browser must not take them to zoom the page.
  bands: { alignSelf: 'center', userSelect: 'none', touchAction: 'pan-y' },
  turntable: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  padColumn: { flex: 1 },
});
