import { createSerial } from '@/lib/serial';

/**
 * Runs `write` soon, one at a time. However often it is asked during a write, one more follows.
 * A run of failures, as on a full disk, is reported once.
 */
export function createSaver(
  write: () => Promise<void>,
  onFailure: () => void,
): () => Promise<void> {
  const serial = createSerial();
  let waiting: Promise<void> | null = null;
  let failing = false;

  return () =>
    (waiting ??= serial(async () => {
      waiting = null;
      try {
        await write();
        failing = false;
      } catch {
        if (!failing) onFailure();
        failing = true;
      }
    }));
}
