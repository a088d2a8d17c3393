// npm runs this before it packs the project, from a clone or from a git URL, and the package
// needs the browser build. It also runs it after a plain install in a clone, which needs nothing.
import { execSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const calledFromClone = join(realpathSync(process.env.INIT_CWD ?? root), sep).startsWith(root);
const packing = ['pack', 'publish'].includes(process.env.npm_command);

if (packing || !calledFromClone) {
  // For a git URL npm has just installed the locked packages, which need not be done twice.
  const installed = !packing && existsSync(join(root, 'node_modules', 'tsx'));
  execSync(installed ? 'tsx scripts/build-web.ts' : 'npm run --silent build:web', {
    cwd: root,
    // These flags of the outer command must not reach the install of the build's own tools.
    env: { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' },
    stdio: ['ignore', 2, 2],
  });
}
