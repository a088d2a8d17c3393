import { deckEngine } from '@deck-engine/index';
import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { adjustableProps } from '@/components/ui/adjustable';
import { clamp } from '@/domain/clamp';
import { formatTime } from '@/lib/time';
import { jumpStore } from '@/stores/app/jump';
import { playerStore } from '@/stores/app/player';

interface SeekSliderProps extends ViewProps {
  /** Null makes it a plain box, for when another control lies inside it. */
  label: string | null;
  durationMs: number;
  stepSec: number;
  ref?: Ref<View>;
}

/** A screen reader announces every change, so a playing track's time is renewed this seldom. */
const SPOKEN_EVERY_SEC = 4;
/** A longer move by key or swipe can be undone. */
const JUMP_MS = 20_000;

const wholeSec = (ms: number): number => Math.floor(ms / 1000);

function useSpokenSec(): number {
  const [spokenSec, setSpokenSec] = useState(() => wholeSec(deckEngine.position().positionMs));
  useEffect(
    () =>
      deckEngine.onPosition(({ positionMs, playing, motion }) => {
        const changeSec = Math.abs(wholeSec(positionMs) - spokenSec);
        if (motion === 'motor' && changeSec >= (playing ? SPOKEN_EVERY_SEC : 1)) {
          setSpokenSec(wholeSec(positionMs));
        }
      }),
    [spokenSec],
  );
  return spokenSec;
}

/** The box around a strip. To a keyboard or a screen reader it is a slider that tells the time. */
export function SeekSlider({ label, durationMs, stepSec, ...view }: SeekSliderProps): ReactElement {
  const spokenSec = useSpokenSec();
  if (label === null) return <View {...view} />;

  const lastSec = wholeSec(durationMs);
  const seek = (toSec: number): void => {
    const fromMs = deckEngine.position().positionMs;
    // The spoken time lags behind, so a step is taken from the true one.
    let toMs = clamp(fromMs + (toSec - spokenSec) * 1000, 0, durationMs);
    if (toSec === 0) toMs = 0;
    else if (toSec === lastSec) toMs = durationMs;
    if (Math.abs(toMs - fromMs) > JUMP_MS) jumpStore.getState().noteJump(fromMs);
    playerStore.getState().seek(toMs);
  };
  const slider = adjustableProps({
    label,
    value: Math.min(spokenSec, lastSec),
    min: 0,
    max: lastSec,
    step: stepSec,
    valueText: `${formatTime(spokenSec * 1000)} of ${formatTime(durationMs)}`,
    onAdjust: seek,
  });
  return <View {...view} {...slider} />;
}
