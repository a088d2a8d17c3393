import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedSwitch, type Segment } from '@/components/ui/SegmentedSwitch';
import type { Track } from '@/domain/models';
import type { DeckMode } from '@/stores/deck-view.store';
import { sizes, space } from '@/theme';
import { waveformColors } from '@/theme/waveform';

import { cardLayout, SLIM_ROW, type Size } from './card-layout';
import type { Marks } from './marks';
import { readoutWidth, TimeReadout } from './TimeReadout';
import { WaveformStrips } from './WaveformStrips';

interface WaveformCardProps extends Marks, Size {
  track: Track;
  mode: DeckMode;
  onModeChange: (mode: DeckMode) => void;
  /** The slim card, under the turntable, has no switch. */
  layout: 'full' | 'slim';
}

const MODES: Segment<DeckMode>[] = [
  { value: 'seek', label: 'Seek', icon: 'swap-horizontal', testID: 'mode-seek' },
  { value: 'scratch', label: 'Scratch', icon: 'disc-outline', testID: 'mode-scratch' },
];
/** The switch's width with its icons. Where the times leave it less, it goes without them. */
const SWITCH_WIDTH = 176;

/** The Deck's waveform, overview, times and Seek/Scratch switch. */
export function WaveformCard({
  track,
  mode,
  onModeChange,
  layout,
  cues,
  loop,
  width,
  height,
}: WaveformCardProps): ReactElement {
  const slim = layout === 'slim';
  const { durationMs } = track;
  const timeWidth = readoutWidth(durationMs, slim);
  const parts = useMemo(
    () => cardLayout({ width, height }, slim, timeWidth),
    [width, height, slim, timeWidth],
  );
  const cramped = parts.scrolling.width - 2 * (space.md + timeWidth) < SWITCH_WIDTH;

  return (
    <Card style={{ height }} contentStyle={styles.content}>
      <View style={styles.fill}>
        <View style={[styles.row, { height: slim ? SLIM_ROW : sizes.touch }]}>
          <TimeReadout kind="elapsed" durationMs={durationMs} small={slim} />
          {!slim && (
            <SegmentedSwitch
              label="Waveform mode"
              segments={cramped ? MODES.map((segment) => ({ ...segment, icon: undefined })) : MODES}
              value={mode}
              onChange={onModeChange}
            />
          )}
          <TimeReadout kind="remaining" durationMs={durationMs} small={slim} />
        </View>

        <WaveformStrips
          track={track}
          scratching={mode === 'scratch'}
          layout={parts}
          cues={cues}
          loop={loop}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, padding: 0, backgroundColor: waveformColors.ground },
  row: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
