import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { serve } from '../../bin/serve.mjs';

const parent = mkdtempSync(join(tmpdir(), 'local-dj-serve-'));
let server;

beforeAll(async () => {
  mkdirSync(join(parent, 'dist'));
  writeFileSync(join(parent, 'dist', 'index.html'), 'the app');
  writeFileSync(join(parent, 'dist', 'engine.wasm'), 'the engine');
  writeFileSync(join(parent, 'dist-notes.txt'), 'private');
  server = await serve(join(parent, 'dist'), 0);
});

afterAll(() => {
  server.close();
  rmSync(parent, { recursive: true });
});

it.each(['/', '/deck', '/track/1/edit?from=a.b'])('reloading %s opens the app', async (path) => {
  expect(await (await fetch(server.url + path)).text()).toBe('the app');
});

it('WebAssembly has the type that browsers demand, and is fetched afresh after an update', async () => {
  const { headers } = await fetch(`${server.url}/engine.wasm`);
  expect(headers.get('content-type')).toBe('application/wasm');
  expect(headers.get('cache-control')).toBe('no-cache');
});

it.each(['/missing.js', '/..%2Fdist-notes.txt', '/%E0%A4%A.js', '/a%00.js'])(
  '%s is not found',
  async (path) => {
    expect((await fetch(server.url + path)).status).toBe(404);
  },
);
