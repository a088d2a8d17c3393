import { clamp } from './clamp';

/** A knob's turn runs from 0 to 1. A neutral value inside its range stands at the top, at 0.5. */
export interface KnobScale {
  min: number;
  max: number;
  step: number;
}

/** How near the top a drag clicks into neutral. */
const DETENT = 0.03;

export const neutralTurn = ({ min }: KnobScale): number => (min < 0 ? 0.5 : 0);

export function turnOf(value: number, scale: KnobScale): number {
  const neutral = neutralTurn(scale);
  return value < 0
    ? neutral * (1 - value / scale.min)
    : neutral + ((1 - neutral) * value) / scale.max;
}

export function valueAt(turn: number, scale: KnobScale): number {
  const neutral = neutralTurn(scale);
  const offset = clamp(turn, 0, 1) - neutral;
  if (Math.abs(offset) < DETENT) return 0;
  const value = offset < 0 ? (-offset / neutral) * scale.min : (offset / (1 - neutral)) * scale.max;
  return onStep(value, scale.step);
}

/** Rounds away the error that adding steps such as 0.1 builds up, and a zero's minus sign. */
export const onStep = (value: number, step: number): number =>
  Number((Math.round(value / step) * step).toFixed(6)) + 0;
