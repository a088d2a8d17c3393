import { clicks } from '../scripts/lib/synth-music';
import { encodeWav } from '../scripts/lib/wav-file';
import { test } from './support/app';
import { closeSheet } from './support/lists';
import { field, sheet, tab } from './support/roles';
import { scan } from './support/scan';
import { toneFile } from './support/tone-files';

const BEAT_FILE = {
  name: 'Beat.wav',
  mimeType: 'audio/wav',
  buffer: encodeWav(clicks({ bpm: 120, seconds: 30, sampleRate: 22_050 }), { mono: true }),
};
const BROKEN_FILE = { name: 'Broken.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('no audio') };

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('the Library, its sheets and Settings pass the scan', async ({ app, page }) => {
  await app.open();
  await scan('empty Library', page.getByText('No music yet'));
  await app.pickFiles([BEAT_FILE, BROKEN_FILE]);
  await scan('Import', app.button('Done'));
  await app.button('Done').tap();
  await app.play('Beat');
  await app.button('Pause').tap();
  await scan('Library', app.rows('120'));

  await app.button('More for Beat').tap();
  await scan('track actions', app.button('Play next'));
  await app.button('Edit').tap();
  await field(page, 'BPM override').fill('300');
  await app.button('Save').tap();
  await scan('Edit Track', page.getByText('BPM must be'));
  await app.button('Close').tap();
  await scan('a question', page.getByRole('alertdialog'));
  await app.answer('Discard');

  await app.trackAction('Beat', 'Add to queue');
  await page.getByRole('textbox', { name: 'Search' }).fill('nothing like it');
  await scan('a search with no matches', page.getByText('No matches'));
  await app.openTab('Settings');
  await scan('Settings', page.getByText('Storage used'));
  await page.goto('/no/such/screen');
  await scan('an unknown address', app.button('Open the Library'));
});

test('the lists and their sheets pass the scan', async ({ app, page }) => {
  await app.open();
  await app.importFiles([BEAT_FILE]);
  await app.openTab('Playlists');
  await app.button('Create Mix List').tap();
  await app.button('Create').tap();
  await scan('New Mix List', page.getByText('Enter a name'));
  await field(page, 'Name').fill('Evening');
  await app.button('Create').tap();
  await scan('Playlists', app.button('Evening'));
  await app.button('Evening').tap();
  await scan('an empty list', page.getByText('No tracks yet'));
  await app.button('Add tracks').tap();
  await page.getByRole('checkbox', { name: 'Add Beat' }).tap();
  await scan('Add tracks', sheet(page, 'Add tracks'));
  await closeSheet(app, 'Add tracks');
  await scan('a Mix List', app.button('Start Auto Mix'));
  await app.button(/^Transition out of Beat/).tap();
  await scan('Transition', sheet(page, 'Transition'));
  await closeSheet(app, 'Transition');
  await app.button('Back').tap();
  await app.openTab('Library');
  await app.trackAction('Beat', 'Add to playlist');
  await scan('Add to playlist', sheet(page, 'Add to playlist'));
});

test('the Deck, its tabs and its sheets pass the scan', async ({ app, page }) => {
  await app.open();
  await app.importFiles([BEAT_FILE]);
  await app.play('Beat');
  await app.button('Pause').tap();
  await app.trackAction('Beat', 'Add to queue');
  await app.openDeck();
  await app.button('Cue 1').tap();
  await scan('Cues', app.button(/^Cue 1, 0:/));

  const uses = { Loop: 'Loop 4 beats', Tempo: 'Lock key', FX: null, SFX: 'Horn' };
  for (const [name, control] of Object.entries(uses)) {
    await tab(page, name).tap();
    if (control) await app.button(control).tap();
    await scan(name, tab(page, name));
  }
  await page.getByTestId('mode-scratch').tap();
  await scan('Scratch mode', app.button('Cut'));
  await page.getByRole('radio', { name: 'Turntable' }).tap();
  await scan('Turntable', page.getByTestId('turntable'));
  for (const name of ['Lyrics', 'Queue']) {
    await app.button(name).tap();
    await scan(name, sheet(page, name));
    await closeSheet(app, name);
  }
});

test('the Deck of a track with no BPM passes the scan', async ({ app, page }) => {
  await app.open();
  await app.importFiles([toneFile({ title: 'Drone' })]);
  await app.play('Drone');
  await app.openDeck();
  await tab(page, 'Loop').tap();
  await scan('Loop', app.button('Loop 4, no BPM'));
});
