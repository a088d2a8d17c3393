import { seededRandom } from '../../../scripts/lib/seeded-random';
import type { ScriptCall } from '../node/play-script';
import { at } from './studio';

/** Milliseconds of audio travelled, by milliseconds since touch-down. */
export type Stroke = (sinceMs: number) => number;

export const backAndForth =
  (hz: number, spanMs = 180): Stroke =>
  (sinceMs) =>
    spanMs * Math.sin((Math.PI * hz * sinceMs) / 1000) ** 2;

export interface Gesture {
  stroke: Stroke;
  downMs: number;
  /** After this the finger rests, and nothing more is sent. */
  untilMs: number;
  touchHz?: number;
  /** A phone stamps an event with its arrival; a browser knows when the touch was. */
  stamps?: 'touch' | 'arrival';
  /** Positions come in whole pixels of this much audio. */
  pixelMs?: number;
  /** The share of events that miss a frame, and so arrive in a bunch with the next. */
  lateShare?: number;
  /** The finger lifts one event after its last move. */
  lifts?: boolean;
  seed?: number;
}

const TOUCH_CLOCK_ZERO_MS = 86_400_000;

/** The calls that a touch screen would cause, each delivered 1 to 7 ms after its touch. */
export function finger(gesture: Gesture): ScriptCall[] {
  const { stroke, downMs, untilMs, touchHz = 60, pixelMs, lateShare = 0 } = gesture;
  const random = seededRandom(gesture.seed ?? 1);
  const intervalMs = 1000 / touchHz;
  const moves = Math.round((untilMs - downMs) / intervalMs);
  let arrivesMs = 0;
  return Array.from({ length: moves + (gesture.lifts ? 2 : 1) }, (_, index) => {
    const touchMs = downMs + index * intervalMs;
    const lateMs = 1 + 3 * (random() + random()) + (random() < lateShare ? intervalMs : 0);
    arrivesMs = Math.max(arrivesMs, touchMs + lateMs);
    const stampMs = TOUCH_CLOCK_ZERO_MS + (gesture.stamps === 'arrival' ? arrivesMs : touchMs);
    if (index === 0) return at(arrivesMs, 'beginScratch', stampMs);
    if (index > moves) return at(arrivesMs, 'endScratch', stampMs);
    const offsetMs = stroke(index * intervalMs);
    const seenMs = pixelMs ? pixelMs * Math.round(offsetMs / pixelMs) : offsetMs;
    return at(arrivesMs, 'moveScratch', seenMs, stampMs);
  });
}
