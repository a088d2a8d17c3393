// Builds and serves the app, then runs Playwright with this command's arguments.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { serve } from '../bin/serve.mjs';
import { findChromium, PLAYWRIGHT_CLI } from './lib/chromium';
import { projectPath } from './lib/project';
import { buildWeb } from './lib/web-build';

async function main(args: string[]): Promise<void> {
  const chromePath = findChromium();
  const server = await serve(await buildWeb(), 0);
  const playwright = spawn(process.execPath, [PLAYWRIGHT_CLI, 'test', ...args], {
    cwd: projectPath(),
    env: { ...process.env, APP_URL: server.url, CHROME_PATH: chromePath },
    stdio: 'inherit',
  });
  await once(playwright, 'exit');
  server.close();
  process.exitCode = playwright.exitCode ?? 1;
}

void main(process.argv.slice(2));
