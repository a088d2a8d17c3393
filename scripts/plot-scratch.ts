// Draws docs/images/finger-and-audio.svg: a gesture, and where the engine's output was meanwhile.
import { writeFileSync } from 'node:fs';

import { backAndForth, finger, type Stroke } from '../modules/deck-engine/lab/finger';
import { everyMs, positionAt, ruler } from '../modules/deck-engine/lab/ruler';
import { hear, playFrom } from '../modules/deck-engine/lab/studio';
import { projectPath } from './lib/project';

const [START_MS, DOWN_MS, LIFT_MS, END_MS] = [5000, 100, 1200, 1450];
const [WIDTH, HEIGHT, LEFT, TOP, BOTTOM] = [880, 340, 64, 44, 48];
const [LOWEST_MS, HIGHEST_MS] = [-100, 240];
const INK = {
  page: '#0A0A10',
  grid: '#2A2A33',
  text: '#C8C8D0',
  audio: '#00E5FF',
  finger: '#FF4D9D',
};

/** A slow stroke, three quick ones, and a rest. */
const stroke: Stroke = (ms) => {
  if (ms < 400) return backAndForth(2.5, 220)(ms);
  return ms < 900 ? backAndForth(6, 130)(ms - 400) : 0;
};

const x = (ms: number): string => (LEFT + ((WIDTH - LEFT - 20) * ms) / END_MS).toFixed(1);
const y = (ms: number): string =>
  (TOP + ((HEIGHT - TOP - BOTTOM) * (HIGHEST_MS - ms)) / (HIGHEST_MS - LOWEST_MS)).toFixed(1);
const text = (
  left: string | number,
  top: string | number,
  words: string,
  fill = INK.text,
): string => `<text x="${left}" y="${top}" fill="${fill}">${words}</text>`;

async function main(): Promise<void> {
  const touches = finger({
    stroke,
    downMs: DOWN_MS,
    untilMs: LIFT_MS,
    pixelMs: 1.7,
    stamps: 'arrival',
    lifts: true,
  });
  const heard = await hear(ruler(), {
    durationMs: END_MS,
    calls: [...playFrom(START_MS), ...touches],
  });
  const heldAtMs = START_MS + (touches[0]?.atMs ?? NaN);
  const travelAt = (ms: number): number => positionAt(heard, ms) - heldAtMs;
  const audio = everyMs(10, END_MS)
    .filter((ms) => !Number.isNaN(travelAt(ms)))
    .map(
      (ms) =>
        `${Number.isNaN(travelAt(ms - 1)) || ms === 10 ? 'M' : 'L'}${x(ms)} ${y(travelAt(ms))}`,
    );
  const dots = touches
    .filter(({ call }) => call === 'moveScratch')
    .map(({ atMs, args }) => `<circle cx="${x(atMs)}" cy="${y(Number(args[0]))}" r="2.5"/>`);

  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" font-family="sans-serif" font-size="13">`,
    `<rect width="${WIDTH}" height="${HEIGHT}" rx="12" fill="${INK.page}"/>`,
    ...[-100, 0, 100, 200].flatMap((ms) => [
      `<path d="M${x(0)} ${y(ms)}H${x(END_MS)}" stroke="${INK.grid}"/>`,
      text(10, Number(y(ms)) + 4, `${ms} ms`),
    ]),
    ...[0, 250, 500, 750, 1000, 1250].map((ms) => text(x(ms), HEIGHT - 18, `${ms / 1000} s`)),
    `<g fill="${INK.finger}">${dots.join('')}</g>`,
    `<path d="${audio.join('')}" fill="none" stroke="${INK.audio}" stroke-width="2"/>`,
    text(LEFT, 26, '● touch events as they arrive (60 Hz, whole pixels)', INK.finger),
    text(
      LEFT + 360,
      26,
      '— place in the track, read from the output (gaps are silence)',
      INK.audio,
    ),
    text(x(DOWN_MS), y(-30), 'touch'),
    text(x(LIFT_MS), y(-30), 'lift'),
    '</svg>\n',
  ];
  writeFileSync(projectPath('docs', 'images', 'finger-and-audio.svg'), svg.join('\n'));
}

void main();
