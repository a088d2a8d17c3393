import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Phone } from '../app/phone';
import type { PhoneOptions } from '../app/rig';
import { APP_BUNDLE, BUILD, scratchFile, TESTS } from './paths';

const HANG_MS = 240_000;

interface RunOptions extends Partial<PhoneOptions> {
  build?: 'plain' | 'address' | 'thread';
}

const ENVIRONMENT = {
  ...process.env,
  // JavaScriptCore is not instrumented, so it is kept to one thread and out of the reports.
  JSC_useJIT: '0',
  JSC_useConcurrentGC: '0',
  JSC_numberOfGCMarkers: '1',
  TSAN_OPTIONS: 'halt_on_error=1',
  LSAN_OPTIONS: `suppressions=${join(TESTS, 'rig/leak-suppressions.txt')}`,
};

/**
 * Starts the app afresh on the phone host, runs `scenario` there, and gives back what it returns.
 * It is sent as text, so it can use nothing but its arguments, which are passed as JSON.
 */
export async function onPhone<Input, Result>(
  scenario: (phone: Phone, input: Input) => Promise<Result>,
  input?: Input,
  { build = 'plain', os = 'ios', linked = 'engine' }: RunOptions = {},
): Promise<Result> {
  const [before, after] = [scratchFile(`${randomUUID()}.js`), scratchFile(`${randomUUID()}.js`)];
  writeFileSync(before, `options = ${JSON.stringify({ os, linked })};`);
  writeFileSync(
    after,
    `(${scenario})(phone, ${JSON.stringify(input)}).then(
      (result) => rig.finish(JSON.stringify({ result })),
      (error) => rig.finish(JSON.stringify({ error: error + '\\n' + error.stack })));`,
  );
  const { stdout } = await promisify(execFile)(
    join(BUILD, `rig-${build}`),
    [before, APP_BUNDLE, after],
    { env: ENVIRONMENT, timeout: HANG_MS, killSignal: 'SIGKILL', maxBuffer: 2 ** 26 },
  );
  const { result, error } = JSON.parse(stdout);
  if (error) throw new Error(error);
  return result;
}

export const floatsOf = (bytes: Buffer) => new Float32Array(new Uint8Array(bytes).buffer);
export const readFloats = (path: string) => floatsOf(readFileSync(path));
