// Draws the pictures in assets/: a record whose groove is a waveform. Run: npx tsx scripts/draw-icons.ts
import { chromium } from '@playwright/test';

import { colors } from '../src/theme';
import { findChromium } from './lib/chromium';
import { projectPath } from './lib/project';

interface Picture {
  name: string;
  sidePx: number;
  /** The record's share of the side. */
  share: number;
  background: string;
}

const PICTURES: Picture[] = [
  { name: 'icon', sidePx: 1024, share: 0.84, background: colors.page },
  // Launchers may cut away all but the middle 61%.
  { name: 'adaptive-icon', sidePx: 1024, share: 0.6, background: 'none' },
  { name: 'logo', sidePx: 640, share: 0.98, background: 'none' },
  { name: 'blank-artwork', sidePx: 512, share: 0.7, background: colors.page },
];

/** The record has a radius of 100. */
const GROOVE_RADIUS = 65;
/** Half the length of each bar in one beat: a hit and its decay. */
const BEAT = [23, 16, 9, 13, 6, 3];
const BEATS = 6;

function bars(): string {
  const count = BEAT.length * BEATS;
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const reach = BEAT[index % BEAT.length] ?? 0;
    const at = (radius: number): string =>
      `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
    return `M${at(GROOVE_RADIUS - reach)}L${at(GROOVE_RADIUS + reach)}`;
  }).join('');
}

function svgOf({ share, background }: Picture): string {
  const half = 100 / share;
  return `<svg viewBox="${-half} ${-half} ${2 * half} ${2 * half}" style="position:fixed;inset:0;background:${background}">
    <linearGradient id="signature" gradientUnits="userSpaceOnUse" x1="-65" y1="-65" x2="65" y2="65">
      <stop stop-color="${colors.action}"/><stop offset="1" stop-color="${colors.active}"/>
    </linearGradient>
    <circle r="99" fill="${colors.floating}" stroke="url(#signature)" stroke-width="2"/>
    <path d="${bars()}" stroke="url(#signature)" stroke-width="5.6" stroke-linecap="round"/>
    <circle r="29" fill="${colors.action}"/>
    <path d="M-7 -11L12 0L-7 11Z" fill="${colors.white}" stroke="${colors.white}" stroke-width="5" stroke-linejoin="round"/>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    await page.setViewportSize({ width: picture.sidePx, height: picture.sidePx });
    await page.setContent(svgOf(picture));
    const path = projectPath('assets', `${picture.name}.png`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
