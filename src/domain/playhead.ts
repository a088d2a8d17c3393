/**
 * Turns the engine's reports, which come unevenly and ahead of the sound, into a position for
 * every frame. All of it runs on the UI thread.
 */
import { clamp } from './clamp';

/** The part of an engine report that the picture needs. */
export interface PlayheadReport {
  positionMs: number;
  rate: number;
  heardAtMs: number;
  playing: boolean;
  motion: 'motor' | 'held' | 'thrown' | 'scrubbed';
  slipMs: number | null;
  loop: { startMs: number; endMs: number } | null;
  mix: number | null;
}

export interface Timeline {
  /** The report being heard, then those whose sound is still on its way to the ear. */
  reports: PlayheadReport[];
  /** How long before its sound a report usually arrives. */
  leadMs: number;
  /** The last speed of ordinary play, which the slip position keeps during a scratch. */
  motorRate: number;
}

export interface PlayheadFrame {
  positionMs: number;
  slipMs: number | null;
  mix: number | null;
  /** False once nothing will change until the next report. */
  moving: boolean;
}

export const EMPTY_TIMELINE: Timeline = { reports: [], leadMs: 0, motorRate: 1 };

/** A larger difference is a real jump; a smaller one is noise in the reports' times. */
const JUMP_MS = 45;
/** How long the picture runs on with no news. A hand changes speed far sooner than a motor. */
const MOTOR_COAST_MS = 1000;
const HAND_COAST_MS = 25;
/** Time constants with which timing noise is absorbed. */
const MOTOR_EASE_MS = 150;
const HAND_EASE_MS = 10;
const LEAD_WEIGHT = 0.1;

function runOn(positionMs: number, byMs: number, loop: PlayheadReport['loop']): number {
  'worklet';
  const reachedMs = positionMs + byMs;
  if (loop && positionMs < loop.endMs && reachedMs >= loop.endMs) {
    return loop.startMs + ((reachedMs - loop.startMs) % (loop.endMs - loop.startMs));
  }
  return Math.max(0, reachedMs);
}

function coastedMs(report: PlayheadReport, atMs: number): number {
  'worklet';
  const limitMs = report.motion === 'held' ? HAND_COAST_MS : MOTOR_COAST_MS;
  return clamp(atMs - report.heardAtMs, 0, limitMs);
}

function project(report: PlayheadReport, atMs: number): number {
  'worklet';
  return runOn(report.positionMs, report.rate * coastedMs(report, atMs), report.loop);
}

/** Drops the reports that a later one, heard by now, has replaced. */
function stillToHear(reports: PlayheadReport[], nowMs: number): PlayheadReport[] {
  'worklet';
  return reports.filter((_, index) => (reports[index + 1]?.heardAtMs ?? Infinity) > nowMs);
}

export function addReport(timeline: Timeline, report: PlayheadReport, nowMs: number): Timeline {
  'worklet';
  // A report that only repeats an old position can be any age.
  const aheadMs = Math.max(0, report.heardAtMs - nowMs);
  const leadMs = timeline.leadMs + (aheadMs - timeline.leadMs) * LEAD_WEIGHT;
  const motorRate = report.motion === 'motor' && report.rate > 0 ? report.rate : timeline.motorRate;
  if (report.motion === 'held') {
    // Under a finger the picture keeps up with the hand, however late the loudspeaker is.
    return { reports: [{ ...report, heardAtMs: report.heardAtMs - leadMs }], leadMs, motorRate };
  }
  const last = timeline.reports[timeline.reports.length - 1];
  const jumped = !last || Math.abs(report.positionMs - project(last, report.heardAtMs)) > JUMP_MS;
  // A jump shows at once, and the picture waits there for its sound.
  const earlier = jumped ? [] : timeline.reports.filter((r) => r.heardAtMs < report.heardAtMs);
  return { reports: stillToHear([...earlier, report], nowMs), leadMs, motorRate };
}

/** The frame that follows one drawn at `shownMs`, `frameMs` ago. Null before the first report. */
export function nextFrame(
  timeline: Timeline,
  shownMs: number,
  frameMs: number,
  nowMs: number,
): PlayheadFrame | null {
  'worklet';
  const [report, upcoming] = stillToHear(timeline.reports, nowMs);
  if (!report) return null;

  const heardMs = project(report, nowMs);
  const sinceMs = nowMs - report.heardAtMs;
  const coasting = sinceMs > 0 && coastedMs(report, nowMs) === sinceMs;
  let positionMs = heardMs;
  const settingOff = shownMs === report.positionMs;
  if (coasting && report.rate !== 0 && !settingOff) {
    const evenMs = runOn(shownMs, report.rate * frameMs, report.loop);
    const easeMs = report.motion === 'motor' ? MOTOR_EASE_MS : HAND_EASE_MS;
    if (Math.abs(heardMs - evenMs) <= JUMP_MS) {
      positionMs = evenMs + (heardMs - evenMs) * (1 - Math.exp(-frameMs / easeMs));
    }
  }
  // Never run past a stop that is already known, such as the end of the track.
  if (upcoming?.rate === 0 && report.rate > 0)
    positionMs = Math.min(positionMs, upcoming.positionMs);

  const slipRate = report.playing && report.slipMs !== null ? timeline.motorRate : 0;
  const slipMs =
    report.slipMs === null
      ? null
      : runOn(report.slipMs, slipRate * coastedMs(report, nowMs), report.loop);
  const running = (report.rate !== 0 || slipRate !== 0) && sinceMs < MOTOR_COAST_MS;
  return { positionMs, slipMs, mix: report.mix, moving: running || upcoming !== undefined };
}
