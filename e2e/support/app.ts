import { expect, test as base, type Locator, type Page } from '@playwright/test';

import { tapOutput } from './audio';
import { Fingers } from './fingers';
import { queryDatabase, storedFiles } from './storage';

export { expect };

export type FileToImport = string | { name: string; mimeType: string; buffer: Buffer };

/** The app, driven as a person drives it. */
export class App {
  readonly fingers: Fingers;

  constructor(readonly page: Page) {
    this.fingers = new Fingers(page);
  }

  /** Loads a route, and waits until start-up is over. Opening one again is a restart. */
  async open(path = '/') {
    await this.page.goto(path);
    await this.page
      .getByRole('tablist', { includeHidden: true })
      .first()
      .waitFor({ state: 'attached' });
  }

  /** By its whole name or, for a row whose name goes on to its hint, by what comes before the comma. */
  button(name: string | RegExp) {
    const named = this.page.getByRole('button', { name, exact: true });
    if (typeof name !== 'string') return named;
    const escaped = name.replace(/[^\w\s]/g, '\\$&');
    const row = this.page.getByRole('button', { name: new RegExp(`^${escaped}, `) });
    return named.or(row);
  }

  /** The Library's rows: all of them, or those that show this text. */
  rows(text: string | RegExp = '') {
    return this.page.getByTestId('track-row').filter({ hasText: text });
  }

  async openTab(name: 'Library' | 'Playlists' | 'Settings') {
    await this.page.getByRole('tab', { name }).tap();
  }

  /** Chooses files in the picker, and leaves the Import sheet to its work. */
  async pickFiles(files: FileToImport[]) {
    const picker = this.page.waitForEvent('filechooser');
    await this.page.getByTestId('import-button').tap();
    await (await picker).setFiles(files as string[]);
  }

  /** Imports files that are all expected to be taken, and waits for the Library to return. */
  async importFiles(files: FileToImport[]) {
    const sheet = this.page.getByTestId('import-sheet');
    const picker = this.page.waitForEvent('filechooser');
    await this.page.getByTestId('import-button').tap();
    await sheet.waitFor({ state: 'attached' });
    await (await picker).setFiles(files as string[]);
    await sheet.waitFor({ state: 'detached', timeout: 120_000 });
  }

  /** Taps a track in the Library, and waits until it is playing. */
  async play(title: string) {
    await this.rows(title).first().tap();
    await expect(this.page.getByTestId('now-playing')).toContainText(title);
    await expect(this.button('Pause')).toBeVisible();
  }

  async openDeck() {
    await this.page.getByTestId('now-playing').tap();
    // A trial waits until the button has stopped moving.
    await this.page.getByTestId('play-pause').tap({ trial: true });
  }

  /** Chooses from a Library track's actions sheet. */
  async trackAction(title: string, action: string) {
    await this.rows(title).first().getByRole('button', { name: 'More for' }).tap();
    await this.page.getByRole('dialog').getByRole('button', { name: action, exact: true }).tap();
  }

  /** Presses a button of the confirm dialog. */
  async answer(label: string) {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: label, exact: true })
      .tap();
  }

  /** Holds a finger on a control until what a long press does has happened. */
  async longPress(control: Locator, happened: () => Promise<unknown>) {
    await this.fingers.down(control);
    await happened();
    await this.fingers.up();
  }

  /** The rows of a query, run on a copy of the stored database. */
  query(statement: string, values: unknown[] = []) {
    return queryDatabase(this.page, statement, values);
  }

  /** The paths of the stored audio, artwork and waveform files. */
  storedFiles() {
    return storedFiles(this.page);
  }
}

/** Any test fails if a request leaves the app's origin, or if a page throws. */
export const test = base.extend<{ app: App; faults: string[] }>({
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && protocol !== 'data:') faults.push(`Request to ${request.url()}`);
      });
      context.on('weberror', (event) =>
        faults.push(`Page error: ${event.error().stack ?? event.error()}`),
      );
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ page }, provide) => {
    await tapOutput(page);
    await provide(new App(page));
  },
});
