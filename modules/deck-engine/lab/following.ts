// How well the sound follows a finger.
import { backAndForth, finger, type Gesture } from './finger';
import { everyMs, positionAt, ruler } from './ruler';
import { at, hear, playFrom } from './studio';

const START_MS = 8000;
const DOWN_MS = 200;

export interface Following {
  lagMs: number;
  /** What the lag does not explain, as a root mean square. */
  errorMs: number;
  /** The size of the stroke heard, over the size of the stroke made. */
  size: number;
}

export function deviation(values: number[]): number {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
}

export async function measureFollowing(
  gesture: Omit<Gesture, 'downMs' | 'untilMs'>,
  blockFrames = 128,
): Promise<Following> {
  const untilMs = 3200;
  const calls = [...playFrom(START_MS), ...finger({ ...gesture, downMs: DOWN_MS, untilMs })];
  const heard = await hear(ruler(), { durationMs: untilMs, calls, blockFrames });
  const times = everyMs(700, untilMs).filter((ms) => !Number.isNaN(positionAt(heard, ms)));
  const size = deviation(times.map((ms) => positionAt(heard, ms)));
  const fits = everyMs(0, 600).map((tenths): Following => {
    const made = (ms: number): number => gesture.stroke(ms - DOWN_MS - tenths / 10);
    const errorMs = deviation(times.map((ms) => positionAt(heard, ms) - made(ms)));
    return { lagMs: tenths / 10, errorMs, size: size / deviation(times.map(made)) };
  });
  return fits.reduce((best, fit) => (fit.errorMs < best.errorMs ? fit : best));
}

/** How far from its spot a paused record is after this many strokes that each return to it. */
export async function driftAfterStrokesMs(strokes: number, hz: number): Promise<number> {
  const untilMs = DOWN_MS + (1000 * strokes) / hz;
  const stroke = (sinceMs: number): number =>
    backAndForth(hz)(Math.min(sinceMs, untilMs - DOWN_MS));
  const playMs = 400 * Math.ceil((untilMs + 800) / 400);
  const calls = [
    at(0, 'seek', START_MS),
    ...finger({ stroke, downMs: DOWN_MS, untilMs: untilMs + 10, pixelMs: 1.7, stamps: 'arrival' }),
    at(untilMs + 300, 'endScratch', Infinity),
    at(playMs, 'play'),
  ];
  const heard = await hear(ruler(), { durationMs: playMs + 200, calls });
  return Math.abs(positionAt(heard, playMs + 100) - START_MS - 100);
}
