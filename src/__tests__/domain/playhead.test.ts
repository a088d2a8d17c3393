import { describe, expect, it } from 'vitest';

import { addReport, EMPTY_TIMELINE, nextFrame, type PlayheadReport } from '@/domain/playhead';

const FRAME_MS = 1000 / 60;

const report = (fields: Partial<PlayheadReport>): PlayheadReport => ({
  positionMs: 0,
  rate: 1,
  heardAtMs: 0,
  playing: true,
  motion: 'motor',
  slipMs: null,
  loop: null,
  mix: null,
  ...fields,
});

/** Draws frames until `untilMs`, taking each report in when it arrives. */
function watch(arrivals: [atMs: number, report: PlayheadReport][], untilMs: number) {
  const waiting = [...arrivals];
  const frames = [];
  let timeline = EMPTY_TIMELINE;
  let shownMs = 0;
  for (let nowMs = 0; nowMs <= untilMs; nowMs += FRAME_MS) {
    while (waiting[0] && waiting[0][0] <= nowMs) {
      const [atMs, next] = waiting.shift()!;
      timeline = addReport(timeline, next, atMs);
    }
    const frame = nextFrame(timeline, shownMs, FRAME_MS, nowMs);
    if (!frame) continue;
    shownMs = frame.positionMs;
    frames.push({ nowMs, ...frame });
  }
  return frames;
}

const every16Ms = (untilMs: number, make: (atMs: number) => Partial<PlayheadReport>) =>
  Array.from({ length: untilMs / 16 }, (_, i): [number, PlayheadReport] => [
    i * 16,
    report(make(i * 16)),
  ]);

const steps = (frames: { positionMs: number }[]) =>
  frames.slice(1).map((frame, i) => frame.positionMs - frames[i].positionMs);

describe('the playhead', () => {
  it('scrolls evenly although the reports’ times are off by up to 8 ms', () => {
    const noisy = every16Ms(4000, (atMs) => ({
      positionMs: atMs,
      heardAtMs: atMs + 30 + 8 * Math.sin(atMs),
    }));
    for (const step of steps(watch(noisy, 3900).slice(30))) {
      expect(Math.abs(step - FRAME_MS)).toBeLessThan(1.5);
    }
  });

  it('shows what is being heard when the loudspeaker is 200 ms late', () => {
    const late = every16Ms(2000, (atMs) => ({
      positionMs: 1.5 * atMs,
      rate: 1.5,
      heardAtMs: atMs + 200,
    }));
    const last = watch(late, 1900).at(-1)!;
    expect(last.positionMs).toBeCloseTo(1.5 * (last.nowMs - 200), 0);
  });

  it('shows a seek at once and waits there for the sound, never going back', () => {
    const reports = every16Ms(2000, (atMs) => ({
      positionMs: atMs < 800 ? atMs : 60_000 + atMs - 800,
      heardAtMs: atMs + 200,
    }));
    const after = watch(reports, 1900).filter(({ nowMs }) => nowMs > 801);
    expect(after[0].positionMs).toBe(60_000);
    expect(Math.min(...steps(after))).toBeGreaterThanOrEqual(0);
  });

  it('keeps scrolling while reports are held up', () => {
    const last = watch([[0, report({ positionMs: 5000 })]], 400).at(-1)!;
    expect(last.positionMs).toBeCloseTo(5000 + last.nowMs, 3);
  });

  it('stays inside a loop', () => {
    const loop = { startMs: 1000, endMs: 1500 };
    const reports = every16Ms(3200, (atMs) => ({
      positionMs: 1000 + (atMs % 500),
      heardAtMs: atMs + 60,
      loop,
    }));
    const frames = watch(reports, 3000).slice(5);
    for (const { positionMs, nowMs } of frames) {
      expect(positionMs).toBeCloseTo(1000 + ((nowMs - 60) % 500), 0);
    }
  });

  it('stops exactly at the end of the track, and then asks for no more frames', () => {
    const frames = watch(
      [
        [0, report({ positionMs: 9950, heardAtMs: 40 })],
        [30, report({ positionMs: 9960, rate: 0, playing: false, heardAtMs: 70 })],
      ],
      200,
    );
    expect(Math.max(...frames.map((frame) => frame.positionMs))).toBe(9960);
    expect(frames.at(-1)).toMatchObject({ positionMs: 9960, moving: false });
  });

  it('never goes before the start in a backspin', () => {
    const frames = watch([[0, report({ positionMs: 100, rate: -8, motion: 'thrown' })]], 300);
    expect(Math.min(...frames.map((frame) => frame.positionMs))).toBe(0);
  });

  it('keeps up with a scratching hand however late the loudspeaker is', () => {
    const hand = (atMs: number) => 5000 + 200 * Math.sin(atMs / 100);
    const reports = every16Ms(3200, (atMs) => ({
      positionMs: hand(atMs),
      rate: 2 * Math.cos(atMs / 100),
      heardAtMs: atMs + 200,
      motion: 'held',
    }));
    for (const { positionMs, nowMs } of watch(reports, 3000).slice(90)) {
      expect(Math.abs(positionMs - hand(nowMs))).toBeLessThan(6);
    }
  });

  it('runs the slip position on at tempo under a still hand', () => {
    const last = watch(
      [
        [0, report({ rate: 1.25 })],
        [1, report({ rate: 0, motion: 'held', slipMs: 700, heardAtMs: 1 })],
      ],
      20,
    ).at(-1)!;
    expect(last.slipMs).toBeCloseTo(700 + 1.25 * (last.nowMs - 1), 3);
    expect(last.moving).toBe(true);
  });
});
