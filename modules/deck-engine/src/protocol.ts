/** The numbers that pass between `DeckEngine` and the core. core/Messages.h is the other side. */
import type { SourceInfo } from './host';
import type { DeckPosition, Motion, TrackSound } from './types';

export const PAGE_FRAMES = 16384;
export const MESSAGE_LENGTH = 12;

/** A command is one of these, then its arguments. */
export const COMMAND = {
  mark: 0,
  load: 1,
  unload: 2,
  setNext: 3,
  retuneNext: 4,
  mixNow: 5,
  play: 6,
  pause: 7,
  seek: 8,
  setRate: 9,
  setPitch: 10,
  setEq: 11,
  setFilter: 12,
  setColor: 13,
  setSlip: 14,
  setCut: 15,
  setCues: 16,
  startLoop: 17,
  stopLoop: 18,
  addSfx: 19,
  fireSfx: 20,
  beginScratch: 21,
  moveScratch: 22,
  spin: 23,
  endScratch: 24,
  beginScrub: 25,
  moveScrub: 26,
  endScrub: 27,
} as const;

/** A report is one of these, the frames rendered so far, then a position or a source's id. */
export const REPORT = { position: 0, advanced: 1, ended: 2, released: 3 } as const;

const MOTIONS: readonly Motion[] = ['motor', 'held', 'thrown', 'scrubbed'];

export interface Source extends SourceInfo {
  id: number;
}

/** `time` is where a load starts, in milliseconds, or how long a mix lasts, in seconds. */
export function trackArguments(source: Source, sound: TrackSound, time: number): number[] {
  const { rate, pitchSemitones, eqLowDb, eqMidDb, eqHighDb, filter } = sound;
  const { id, sampleRate, frames } = source;
  return [id, sampleRate, frames, rate, pitchSemitones, eqLowDb, eqMidDb, eqHighDb, filter, time];
}

const field = (report: ArrayLike<number>, index: number): number => report[index] ?? NaN;
const unlessNegative = (value: number): number | null => (value < 0 ? null : value);

export const reportFrame = (report: ArrayLike<number>): number => field(report, 1);
export const reportSourceId = (report: ArrayLike<number>): number => field(report, 2);
/** The last `mark` that the core had taken when it made this position report. */
export const reportMark = (report: ArrayLike<number>): number => field(report, 11);

export function reportPosition(report: ArrayLike<number>, heardAtMs: number): DeckPosition {
  const loopStartMs = field(report, 7);
  return {
    positionMs: field(report, 2),
    rate: field(report, 3),
    heardAtMs,
    playing: field(report, 4) === 1,
    motion: MOTIONS[field(report, 5)] ?? 'motor',
    slipMs: unlessNegative(field(report, 6)),
    loop: loopStartMs < 0 ? null : { startMs: loopStartMs, endMs: field(report, 8) },
    mix: unlessNegative(field(report, 9)),
    scrubId: field(report, 10),
  };
}
