import { buildWeb } from './lib/web-build';

void buildWeb().then((folder) => console.error(`The browser app is in ${folder}`));
