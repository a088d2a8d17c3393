/** Musical keys as Camelot codes: 1 to 12 round the circle of fifths, A minor and B major. */

export type Mode = 'major' | 'minor';

const WHEEL = 12;
/** A semitone is seven fifths, give or take whole octaves. */
const STEPS_PER_SEMITONE = 7;
/** Where C major and C minor sit on the wheel. */
const POSITION_OF_C: Record<Mode, number> = { major: 8, minor: 5 };
/** Open Key counts from C major, which is 8 on the Camelot wheel. */
const OPEN_KEY_OFFSET = 7;
/** Each letter stands at its count of semitones above C. */
const NOTE_LETTERS = 'c d ef g a b';

const WHEEL_CODE = /^(0?[1-9]|1[0-2])\s*([abdm])$/i;
const KEY_NAME = /^([a-g])[\s-]*(?:([#♯]|sharp)|([b♭]|flat))?[\s-]*(m|min|minor|maj|major)?$/i;

function codeAt(position: number, mode: Mode): string {
  const wrapped = ((position % WHEEL) + WHEEL) % WHEEL || WHEEL;
  return `${wrapped}${mode === 'minor' ? 'A' : 'B'}`;
}

const positionOf = (code: string): number => parseInt(code, 10);
const modeOf = (code: string): Mode => (code.endsWith('A') ? 'minor' : 'major');

/** The code of the key whose tonic is this many semitones above C. */
export function keyFromTonic(pitchClass: number, mode: Mode): string {
  return codeAt(POSITION_OF_C[mode] + pitchClass * STEPS_PER_SEMITONE, mode);
}

function parseWheelCode(text: string): string | null {
  const [, position, letter] = WHEEL_CODE.exec(text.toLowerCase()) ?? [];
  if (!letter) return null;
  const offset = letter === 'd' || letter === 'm' ? OPEN_KEY_OFFSET : 0;
  return codeAt(Number(position) + offset, letter === 'a' || letter === 'm' ? 'minor' : 'major');
}

function parseKeyName(text: string): string | null {
  const [, letter, sharp, flat, quality = ''] = KEY_NAME.exec(text) ?? [];
  if (!letter) return null;
  const pitchClass = NOTE_LETTERS.indexOf(letter.toLowerCase()) + (sharp ? 1 : flat ? -1 : 0);
  return keyFromTonic(pitchClass, /^m(in|$)/i.test(quality) ? 'minor' : 'major');
}

/** The code for "8a", "08A", "Am", "F# minor", "Bb" or Open Key's "1m"; null for anything else. */
export function parseKey(text: string): string | null {
  return parseWheelCode(text.trim()) ?? parseKeyName(text.trim());
}

/** The key heard when a track in `code` is pitched by whole semitones. */
export function shiftKey(code: string, semitones: number): string {
  return codeAt(positionOf(code) + semitones * STEPS_PER_SEMITONE, modeOf(code));
}

/** Whether two keys are the same, one step apart on the wheel, or relative major and minor. */
export function areKeysCompatible(first: string, second: string): boolean {
  const apart = Math.abs(positionOf(first) - positionOf(second));
  const steps = Math.min(apart, WHEEL - apart);
  return modeOf(first) === modeOf(second) ? steps <= 1 : steps === 0;
}
