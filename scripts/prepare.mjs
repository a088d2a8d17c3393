// npm runs this before it packs the project, from a clone or from a git URL, and the package
// needs the browser build. It also runs it after a plain install in a clone, which needs nothing.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const command = process.env.npm_command;
const calledFrom = process.env.INIT_CWD ?? root;
const calledFromClone = join(realpathSync(calledFrom), sep).startsWith(root);

if (!calledFromClone || command === 'pack' || command === 'publish') {
  execSync('npm run --silent build:web', {
    cwd: root,
    // These flags of the outer command must not reach the install of the build's own tools.
    env: { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' },
    stdio: ['ignore', 2, 2],
  });
}
