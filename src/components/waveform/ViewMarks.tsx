import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { MovingView } from '@/components/ui/MovingView';
import { clamp } from '@/domain/clamp';
import type { Viewport } from '@/domain/waveform-tiles';
import { playhead } from '@/hooks/usePlayhead';
import { cueColor, waveformColors } from '@/theme/waveform';

import { Flag, FLAG_REACH } from './Flag';
import type { LoopRegion, Marks } from './marks';
import { ALONG_STRIP, xInView } from './placement';

interface InView {
  viewport: DerivedValue<Viewport>;
  width: number;
}

interface ViewMarksProps extends InView, Marks {
  showsSlip: boolean;
}

/** Stretches a box as wide as the view over the part of it between two places. */
function between(
  fromX: number,
  toX: number,
  width: number,
): { transform: [{ translateX: number }, { scaleX: number }] } {
  'worklet';
  const left = clamp(Math.min(fromX, toX), 0, width);
  const right = clamp(Math.max(fromX, toX), 0, width);
  return { transform: [{ translateX: left }, { scaleX: (right - left) / width }] };
}

function Pinned({
  atMs,
  viewport,
  width,
  children,
}: InView & { atMs: number; children: ReactNode }): ReactElement {
  // Out of view this stays the same, and the style rests.
  const x = useDerivedValue(() =>
    clamp(xInView(atMs, viewport.get(), width), -FLAG_REACH, width + FLAG_REACH),
  );
  const placement = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  return <MovingView style={[styles.flag, placement]}>{children}</MovingView>;
}

function Loop({ loop, viewport, width }: InView & { loop: LoopRegion }): ReactElement {
  const { startMs, endMs, beats } = loop;
  const region = useAnimatedStyle(() => {
    const view = viewport.get();
    return between(xInView(startMs, view, width), xInView(endMs, view, width), width);
  });
  return (
    <>
      <MovingView testID="loop-region" style={[styles.region, styles.loop, region]} />
      <Pinned atMs={startMs} viewport={viewport} width={width}>
        <Flag color={waveformColors.loop} />
      </Pinned>
      <Pinned atMs={endMs} viewport={viewport} width={width}>
        <Flag color={waveformColors.loop} text={beats ? `LOOP ${beats}` : 'LOOP'} side="left" />
      </Pinned>
    </>
  );
}

/** Where a release will return to. Once that has left the view, it waits at the edge. */
function SlipGhost({ viewport, width }: InView): ReactElement {
  const ghost = useAnimatedStyle(() => {
    const slipMs = playhead.slipMs.get();
    if (slipMs === null) return { opacity: 0, transform: [{ translateX: 0 }] };
    const x = clamp(xInView(slipMs, viewport.get(), width), 0, width);
    return { opacity: 1, transform: [{ translateX: x }] };
  });
  const region = useAnimatedStyle(() => {
    const slipMs = playhead.slipMs.get();
    return between(
      width / 2,
      slipMs === null ? width / 2 : xInView(slipMs, viewport.get(), width),
      width,
    );
  });
  return (
    <>
      <MovingView style={[styles.region, styles.slip, region]} />
      <MovingView testID="slip-playhead" style={[styles.flag, ghost]}>
        <Flag color={waveformColors.slip} text="SLIP" side="left" dashed />
      </MovingView>
    </>
  );
}

/** The loop, the cues and the slip position, moving with the scrolling waveform. */
export const ViewMarks = memo(function ViewMarks({
  cues,
  loop,
  showsSlip,
  ...view
}: ViewMarksProps): ReactElement {
  return (
    <>
      {loop && <Loop loop={loop} {...view} />}
      {cues.map(({ slot, positionMs }) => (
        <Pinned key={slot} atMs={positionMs} {...view}>
          <Flag color={cueColor(slot)} text={String(slot)} />
        </Pinned>
      ))}
      {showsSlip && <SlipGhost {...view} />}
    </>
  );
});

const styles = StyleSheet.create({
  flag: { ...ALONG_STRIP, left: -FLAG_REACH, width: 2 * FLAG_REACH },
  region: { ...ALONG_STRIP, right: 0, transformOrigin: 'left' },
  loop: { backgroundColor: waveformColors.loopRegion },
  slip: { backgroundColor: waveformColors.slipRegion },
});
