import { expect, type App } from './app';
import { rewriteDatabase } from './storage';
import { toneFile } from './tone-files';

const WORDS = [
  'Amber',
  'Écho',
  'Night',
  'Signal',
  'Harbour',
  'Drift',
  'Øresund',
  'Velvet',
  'Static',
  'Moon',
  'Paper',
];

/** SQL for one of the words, chosen by a row's number. */
const word = (number: string): string =>
  `CASE (${number}) % ${WORDS.length} ${WORDS.map((text, index) => `WHEN ${index} THEN '${text}'`).join(' ')} END`;

/**
 * Imports one tone, titled "Seed", and closes the app. Then it stores analysed, older copies of its
 * row, up to `count` in all. They share its audio file, so every one of them plays.
 */
export async function seedLibrary(app: App, count: number): Promise<void> {
  await app.open();
  await app.importFiles([toneFile({ title: 'Seed' })]);
  await expect
    .poll(() => app.query('SELECT analysisState FROM tracks'), { timeout: 60_000 })
    .toEqual([{ analysisState: 'done' }]);
  await rewriteDatabase(
    app.page,
    `WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ${count - 1})
     INSERT INTO tracks (id, title, artist, bpmDetected, keyDetected, addedAt, fileUri, originalName, format,
       sizeBytes, fingerprint, durationMs, analysisState, playCount, waveformPeaks)
     SELECT printf('00000000-0000-4000-8000-%012d', n), ${word('n * 7')} || ' ' || ${word('n / 3')} || ' ' || n,
       ${word('n / 12')} || ' ' || ${word('n / 132')}, 70 + n * 37 % 110, (1 + n % 12) || 'A', addedAt - n,
       fileUri, originalName, format, sizeBytes, fingerprint, durationMs, analysisState, 0, waveformPeaks
     FROM numbers, (SELECT * FROM tracks LIMIT 1)`,
  );
}
