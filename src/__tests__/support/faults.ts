import { createDatabase } from '@/db/database';
import { createTestLibrary } from './library';

const FILE_STEPS = ['freeBytes', 'stat', 'list', 'read', 'write', 'append', 'copyIn', 'remove'];
const DATABASE_STEPS = ['exec', 'run', 'all', 'first'];

/** Stands in for one call to storage or the database. `call` makes the real one. */
type Interceptor = (step: { name: string; args: any[]; call: () => Promise<any> }) => Promise<any>;

function intercepted<Target>(target: Target, names: string[], intercept: Interceptor): Target {
  const steps = names.map((name) => [
    name,
    (...args) => intercept({ name, args, call: () => target[name](...args) }),
  ]);
  return { ...target, ...Object.fromEntries(steps) };
}

/** Starts the library on storage that outlives it, with every step passing through `intercept`. */
export const startIntercepted = ({ connection, files }, intercept: Interceptor) =>
  createTestLibrary([], {
    database: createDatabase(async () => intercepted(connection, DATABASE_STEPS, intercept)),
    files: intercepted(files, FILE_STEPS, intercept),
  });
