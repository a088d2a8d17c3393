import type { Locator, Page } from '@playwright/test';
import axe from 'axe-core';

import { expect } from './app';
import { pointIn } from './fingers';

const TOUCH_SIZE = 48;
const CONTROLS = 'button, input, textarea, [role=tab], [role=radio], [role=switch], [role=slider]';

/** What axe finds serious on the screen now showing, and controls too small for a thumb. */
async function faultsOn(page: Page) {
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

/** Scans once `shown` has come to rest. */
export async function scan(screen: string, shown: Locator) {
  await pointIn(shown);
  expect.soft(await faultsOn(shown.page()), screen).toEqual([]);
}
