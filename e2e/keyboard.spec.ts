import type { Locator } from '@playwright/test';

import { expect, test } from './support/app';
import { waitForSilence, waitForSound } from './support/audio';
import { expectListed, expectToHear, handleOf, TONES } from './support/lists';
import { field, sheet, slider, tab } from './support/roles';
import { openScratch } from './support/scratching';
import { toneFile } from './support/tone-files';

const TONE_FILES = (['Alpha', 'Bravo', 'Charlie'] as const).map((title) =>
  toneFile({ title, hz: TONES[title], seconds: 240 }),
);
/** More than any screen has controls. */
const MOST_TAB_STOPS = 80;

/** Presses Tab until a control has the focus, and then these keys. */
async function tabTo(control: Locator, ...keys: string[]) {
  const { keyboard } = control.page();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < MOST_TAB_STOPS && !(await hasFocus()); stop++) {
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  for (const key of keys) await keyboard.press(key);
}

test('the whole app can be used by keyboard alone', async ({ app, page }) => {
  test.slow();
  const { keyboard } = page;
  const press = (name: string | RegExp) => tabTo(app.button(name), 'Enter');
  const escape = async (name: string) => {
    await keyboard.press('Escape');
    await expect(sheet(page, name)).toBeHidden();
  };

  await test.step('import, sort, edit and play', async () => {
    await app.open();
    const picker = page.waitForEvent('filechooser');
    await press('Import');
    await (await picker).setFiles(TONE_FILES);
    await expect(page.getByTestId('import-sheet')).toBeHidden();
    await press('Title');
    await press('More for Alpha');
    await press('Edit');
    await tabTo(field(page, 'BPM override'), ...'120');
    await tabTo(field(page, 'Lyrics'), ...'la la');
    await press('Save');
    await press('Alpha');
    await expectToHear(app, 'Alpha');
  });

  await test.step('pause, seek, cue and scratch', async () => {
    await press(/^Open the Deck/);
    await press('Pause');
    await waitForSilence(page, 0.1);
    await tabTo(slider(page, 'Waveform'), 'Home', 'ArrowRight');
    await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:05/);
    await press('Cue 1');
    await expect(app.button('Cue 1, 0:05.0')).toBeVisible();
    await tabTo(page.getByRole('radio', { name: 'Turntable' }), 'Enter');
    await tabTo(page.getByTestId('turntable'));
    await keyboard.down('ArrowRight');
    await waitForSound(page, 0.1);
    await keyboard.up('ArrowRight');
    await waitForSilence(page, 0.1);
    await tabTo(page.getByRole('radio', { name: 'Waveform' }), 'Enter');
  });

  await test.step('loop, tempo and effects', async () => {
    await tabTo(tab(page, 'Loop'), 'Enter');
    await press('Loop 4 beats');
    await expect(page.getByRole('switch', { name: 'Loop' })).toBeChecked();
    await tabTo(tab(page, 'Tempo'), 'Enter');
    await tabTo(slider(page, 'Tempo'), 'PageUp');
    await expect(page.getByTestId('deck-bpm')).toContainText('132');
    await tabTo(tab(page, 'FX'), 'Enter');
    await tabTo(slider(page, 'High EQ'), 'Home');
    await expect(slider(page, 'High EQ')).toHaveAttribute('aria-valuetext', 'Kill');
  });

  await test.step('lyrics, the queue and a mix', async () => {
    await press('Lyrics');
    await expect(page.getByText('la la')).toBeVisible();
    await escape('Lyrics');
    await expect(app.button('Lyrics')).toBeFocused();
    await press('Queue');
    await tabTo(handleOf(app, 'Bravo'), 'ArrowDown');
    await expectListed(app, ['Charlie', 'Bravo']);
    await escape('Queue');
    await press('Mix Now');
    await expect(sheet(page, 'Deck').getByRole('heading')).toHaveText('Charlie');
    await escape('Deck');
  });

  await test.step('make a playlist', async () => {
    await tabTo(tab(page, 'Playlists'), 'Enter');
    await press('Create playlist');
    await tabTo(field(page, 'Name'), ...'Road', 'Enter');
    await press('Road');
    await press('Add tracks');
    await tabTo(page.getByRole('checkbox', { name: 'Add Bravo' }), 'Space');
    await escape('Add tracks');
    await expectListed(app, ['Bravo']);
    await press('Back');
  });

  await test.step('change a setting, and delete everything', async () => {
    await tabTo(tab(page, 'Settings'), 'Enter');
    const matchTempo = page.getByRole('switch', { name: 'Match tempo' });
    await tabTo(matchTempo, 'Space');
    await expect(matchTempo).not.toBeChecked();
    await press('Delete all music');
    await tabTo(page.getByRole('alertdialog').getByRole('button', { name: /^Delete/ }), 'Enter');
    await expect(page.getByRole('alertdialog')).toBeHidden();
    await tabTo(tab(page, 'Library'), 'Enter');
    await expect(page.getByText('No music yet')).toBeVisible();
  });
});

test('Cut mutes while a key is held, and a screen reader switches it', async ({ app, page }) => {
  await openScratch(app);
  await tabTo(app.button('Cut'));
  for (const key of ['Space', 'Enter']) {
    await page.keyboard.down(key);
    await waitForSilence(page, 0.2);
    await page.keyboard.up(key);
    await waitForSound(page, 0.2);
  }
  await app.button('Cut').dispatchEvent('click');
  await waitForSilence(page, 0.2);
  await app.button('Cut').dispatchEvent('click');
  await waitForSound(page, 0.2);
});
