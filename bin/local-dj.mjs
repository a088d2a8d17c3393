#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { serve } from './serve.mjs';

const DEFAULT_PORT = '4545';
const BUILD = fileURLToPath(new URL('../dist', import.meta.url));
const HELP = `Usage: local-dj [--port NUMBER]

Serves Local DJ to a browser on this computer, until you press Ctrl+C.
The port is --port, or else PORT, or else ${DEFAULT_PORT}.
A browser keeps one library for each address, so keep to one port.`;

/** @param {string} port */
async function listen(port) {
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Error(`The port must be a number from 0 to 65535, not "${port}".`);
  }
  try {
    return await serve(BUILD, Number(port));
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    // Moving to a free port unasked would show an empty library, as if the music were lost.
    throw new Error(
      `Port ${port} is in use. If Local DJ is running, it is at http://127.0.0.1:${port}. Otherwise set PORT to another number.`,
    );
  }
}

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', short: 'p' },
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
    },
  });
  if (values.help) return HELP;
  if (values.version) {
    return JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')).version;
  }
  if (!existsSync(BUILD)) {
    throw new Error('The browser build is missing. In a clone, run "npm run build:web" first.');
  }
  const { url } = await listen(values.port ?? (process.env.PORT || DEFAULT_PORT));
  return `Local DJ is running at ${url}\nPress Ctrl+C to stop.`;
}

main().then(console.log, (error) => {
  console.error(error.message);
  process.exitCode = 1;
});
