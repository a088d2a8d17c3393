import { expect, test } from 'vitest';
import { onStep, turnOf, valueAt } from '@/domain/knob';

const EQ = { min: -24, max: 6, step: 1 };

test('an uneven range has its neutral at the top and its limits at the ends', () => {
  expect([-1, 0, 0.25, 0.5, 0.75, 1, 2].map((turn) => valueAt(turn, EQ))).toEqual([
    -24, -24, -12, 0, 3, 6, 6,
  ]);
  expect([-24, -12, 0, 3, 6].map((db) => turnOf(db, EQ))).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('a drag that ends near the top is exactly neutral', () => {
  expect(valueAt(0.475, EQ)).toBe(0);
});

test('a one-way knob is neutral at its start', () => {
  const wet = { min: 0, max: 1, step: 0.02 };
  expect([turnOf(0, wet), valueAt(0.5, wet)]).toEqual([0, 0.5]);
});

test('tenths add up exactly, and come back to a plain zero', () => {
  expect([onStep(0.1 + 0.2, 0.1), onStep(-0.01, 0.1)]).toEqual([0.3, 0]);
});
