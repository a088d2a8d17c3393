import axe from 'axe-core';

import { expect, test } from './support/app';
import { toneFile } from './support/tone-files';

const TOUCH_SIZE = 48;
const CONTROLS = 'button, input, textarea, [role=tab], [role=radio], [role=switch], [role=slider]';

/** What axe finds serious on the screen now showing, and controls too small for a thumb. */
async function faultsOn(page) {
  await page.evaluate(axe.source);
  return page.evaluate(
    async ({ controls, size }) => {
      const { violations } = await window.axe.run();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
      const small = [...document.querySelectorAll(controls)]
        .filter((control) => control.checkVisibility() && !control.closest('[inert]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < size)
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth} × ${control.offsetHeight}`);
      return [...serious, ...small];
    },
    { controls: CONTROLS, size: TOUCH_SIZE },
  );
}

test('every screen passes an accessibility scan, with controls large enough for a thumb', async ({
  app,
  page,
}) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const scan = async (screen) => expect.soft(await faultsOn(page), screen).toEqual([]);

  await app.open();
  await scan('the empty Library');
  await app.importFiles([toneFile({ title: 'First' }), toneFile({ title: 'Second' })]);
  await app.play('First');
  await app.button('Pause').tap();
  await scan('the Library');
  for (const tab of ['Playlists', 'Settings'] as const) {
    await app.openTab(tab);
    await scan(tab);
  }
  await app.button('Delete all music').tap();
  await page.getByRole('alertdialog').waitFor();
  await scan('the confirm dialog');

  const [{ id }] = await app.query('SELECT id FROM tracks');
  const trackSheets = ['actions', 'edit', 'add-to-list'].map((name) => `/track/${id}/${name}`);
  for (const route of ['/deck', '/queue', '/new-list', ...trackSheets]) {
    await app.open(route);
    await app.button('Close').waitFor();
    await scan(route);
  }
});
