import { v4 } from 'uuid';

/** Hermes has no `crypto` of its own: `db/app-database.ts` installs it on phones. */
export const newId = (): string => v4();
