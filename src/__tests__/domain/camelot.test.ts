import { describe, expect, it } from 'vitest';
import { areKeysCompatible, parseKey, shiftKey } from '@/domain/camelot';

describe('keys', () => {
  it.each([
    ['8a', '8A'],
    [' 08A ', '8A'],
    ['12 b', '12B'],
    ['Am', '8A'],
    ['a minor', '8A'],
    ['C', '8B'],
    ['F#m', '11A'],
    ['G♭ min', '11A'],
    ['Bb major', '6B'],
    ['bbm', '3A'],
    ['Bm', '10A'],
    ['B', '1B'],
    ['E-flat Major', '5B'],
    ['C sharp minor', '12A'],
    ['Dbmaj', '3B'],
    ['Cb', '1B'],
    ['1m', '8A'],
    ['1d', '8B'],
    ['6m', '1A'],
    ['12d', '7B'],
  ])('reads "%s" as %s', (text, code) => expect(parseKey(text)).toBe(code));

  it.each(['', '0A', '13A', '8', '8C', 'H', 'o', 'Am7', 'A mixolydian'])('refuses "%s"', (text) =>
    expect(parseKey(text)).toBeNull(),
  );

  it('moves seven steps round the wheel for each semitone', () => {
    expect([2, 1, 0, -1, -12, 12].map((semitones) => shiftKey('8A', semitones))).toEqual([
      '10A',
      '3A',
      '8A',
      '1A',
      '8A',
      '8A',
    ]);
    expect(shiftKey('5B', 1)).toBe('12B');
  });

  it('mixes with itself, its neighbours and its relative key, and no other', () => {
    const wheel = Array.from({ length: 12 }, (_, index) => [
      `${index + 1}A`,
      `${index + 1}B`,
    ]).flat();
    expect(wheel.filter((key) => areKeysCompatible('12A', key))).toEqual([
      '1A',
      '11A',
      '12A',
      '12B',
    ]);
  });
});
