import { describe, expect, it } from 'vitest';

import { recordAngleDeg, TURN_MS, turnedMs } from '@/domain/turntable';

const RADIUS = 160;

function at(degrees: number, distance = 120) {
  const radians = (degrees * Math.PI) / 180;
  return { x: RADIUS + distance * Math.sin(radians), y: RADIUS - distance * Math.cos(radians) };
}

function stepsMs(path: { x: number; y: number }[]) {
  return path.slice(1).map((point, index) => turnedMs(path[index]!, point, RADIUS));
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

describe('the turntable', () => {
  it('turns 33⅓ times in a minute of audio', () => {
    expect(60_000 / TURN_MS).toBeCloseTo(100 / 3);
    expect(recordAngleDeg(450)).toBe(90);
    expect(recordAngleDeg(4000 * TURN_MS + 900)).toBe(180);
  });

  it('plays forwards clockwise and backwards anticlockwise, at any distance from the spindle', () => {
    expect(turnedMs(at(0), at(30), RADIUS)).toBeCloseTo(150);
    expect(turnedMs(at(30, 60), at(0, 60), RADIUS)).toBeCloseTo(-150);
    expect(turnedMs(at(0, 300), at(30, 300), RADIUS)).toBeCloseTo(150);
  });

  it('does not move for a finger that slides straight out from the spindle', () => {
    expect(turnedMs(at(70, 50), at(70, 150), RADIUS)).toBeCloseTo(0);
  });

  it('runs on evenly over fifty turns', () => {
    const steps = stepsMs(Array.from({ length: 50 * 36 + 1 }, (_, step) => at(step * 10)));
    expect(sum(steps)).toBeCloseTo(50 * TURN_MS, 6);
    expect(Math.max(...steps) - Math.min(...steps)).toBeLessThan(1e-6);
  });

  it('stays still under a finger that trembles on the spindle', () => {
    const steps = stepsMs([0, 170, 300, 100, 260].map((degrees) => at(degrees, 1.5)));
    expect(Math.max(...steps.map(Math.abs))).toBeLessThan(1);
  });

  it('does not flip by half a turn when a quick finger crosses the spindle', () => {
    const stepMs = turnedMs({ x: 100, y: RADIUS - 2 }, { x: 220, y: RADIUS - 2 }, RADIUS);
    expect(Math.abs(stepMs)).toBeLessThan(5);
  });
});
