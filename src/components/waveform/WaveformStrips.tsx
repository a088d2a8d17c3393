import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { ScratchStrip } from '@/components/scratch/ScratchStrip';
import { FingerRing } from '@/components/touch/FingerRing';
import { TouchSurface } from '@/components/touch/TouchSurface';
import { beatGrid } from '@/domain/beat-grid';
import type { Track } from '@/domain/models';
import type { Landmarks } from '@/domain/seeking';
import { effectiveBpm } from '@/domain/track';
import { playhead } from '@/hooks/usePlayhead';
import { colors, sizes } from '@/theme';

import { BackChip } from './BackChip';
import type { CardLayout } from './card-layout';
import { FineLabel } from './FineLabel';
import type { Marks } from './marks';
import { OverviewPicture } from './OverviewPicture';
import { ScrollingWaveform } from './ScrollingWaveform';
import { SeekSlider } from './SeekSlider';
import { TimeBubble } from './TimeBubble';
import { useSeekGesture, useStripHandlers } from './useSeekGesture';
import { useTrackWaveform } from './useTrackWaveform';
import { useWheelZoom } from './useWheelZoom';
import { useZoom } from './useZoom';

interface WaveformStripsProps extends Marks {
  track: Track;
  scratching: boolean;
  layout: CardLayout;
}

const STEP_SEC = 5;
/** The overview takes this many steps from end to end, however long the track is. */
const OVERVIEW_STEPS = 20;

/** The scrolling view and the overview, with everything that touches them or floats above. */
export function WaveformStrips({
  track,
  scratching,
  layout,
  cues,
  loop,
}: WaveformStripsProps): ReactElement {
  const { id, durationMs, firstBeatMs } = track;
  const bpm = effectiveBpm(track);
  const grid = useMemo(() => beatGrid(bpm, firstBeatMs), [bpm, firstBeatMs]);
  const landmarks = useMemo(
    (): Landmarks => ({ durationMs, grid, cuesMs: cues.map((cue) => cue.positionMs) }),
    [durationMs, grid, cues],
  );
  const waveform = useTrackWaveform(id);
  const zoom = useZoom(scratching);
  const seeker = useSeekGesture(id, landmarks, zoom);
  const viewHandlers = useStripHandlers(seeker, layout.scrolling);
  const overviewHandlers = useStripHandlers(seeker, layout.overview);
  const view = useRef<View>(null);
  useWheelZoom(view, scratching ? null : zoom);

  const { gesture } = seeker;
  const finger = useDerivedValue(() => {
    const now = gesture.get();
    const dragging = now.phase === 'dragging' && playhead.motion.get() === 'scrubbed';
    return dragging && now.strip === 'scrolling' ? now.finger : null;
  });

  const { viewHeight, overviewBox, overviewHeight, overview } = layout;
  const { width } = layout.scrolling;
  return (
    <>
      <SeekSlider
        ref={view}
        testID="waveform"
        label={scratching ? null : 'Waveform'}
        durationMs={durationMs}
        stepSec={STEP_SEC}
        style={[styles.view, { height: viewHeight }]}
      >
        <ScrollingWaveform
          trackId={id}
          waveform={waveform}
          grid={grid}
          durationMs={durationMs}
          scratching={scratching}
          spanMs={zoom.spanMs}
          cues={cues}
          loop={loop}
          width={width}
          height={viewHeight}
        />
        {!scratching && (
          <TouchSurface handlers={viewHandlers} style={styles.surface}>
            <FingerRing point={finger} />
          </TouchSurface>
        )}
        {scratching && layout.viewIsTouchable && <ScratchStrip width={width} />}
      </SeekSlider>

      <SeekSlider
        testID="waveform-overview"
        label="Whole track"
        durationMs={durationMs}
        stepSec={Math.max(STEP_SEC, Math.round(durationMs / 1000 / OVERVIEW_STEPS))}
        style={[styles.overview, overviewBox]}
      >
        <TouchSurface
          handlers={overviewHandlers}
          style={[styles.surface, { paddingLeft: overview.left, paddingTop: layout.overviewTop }]}
        >
          <OverviewPicture
            overview={waveform?.overview ?? null}
            durationMs={durationMs}
            spanMs={zoom.spanMs}
            cues={cues}
            loop={loop}
            width={overview.width}
            height={overviewHeight}
          />
        </TouchSurface>
      </SeekSlider>

      <BackChip />
      <FineLabel gesture={gesture} />
      <TimeBubble
        gesture={gesture}
        strip={overview}
        durationMs={durationMs}
        left={overviewBox.left}
        bottom={layout.bubbleBottom}
        cardWidth={width}
      />
    </>
  );
}

const styles = StyleSheet.create({
  view: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -2,
  },
  overview: { position: 'absolute', height: sizes.touch, outlineOffset: -2 },
  surface: { ...StyleSheet.absoluteFill, cursor: 'pointer' },
});
