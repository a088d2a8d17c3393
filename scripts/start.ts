// Builds what is missing, then runs the command that an installed package gives.
import { buildWeb } from './lib/web-build';

void buildWeb().then(() => import('../bin/local-dj.mjs'));
