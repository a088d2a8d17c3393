import type { PlayerContext } from './context';
import { createSaver } from './saver';
import type { Transport } from './transport';

/** The most that a crash can lose of the position. */
const SAVE_EVERY_MS = 3000;

/** From now on saves the queue, modes and position as they change. Returns "save now". */
export function keepSaved(context: PlayerContext, transport: Transport): () => Promise<void> {
  const { engine, repository, get, reportError } = context;
  let savedPositionMs = 0;

  const save = createSaver(
    async () => {
      const { queue, repeat, autoMix, status } = get();
      // Sound comes first: writing a long queue waits until the track has opened.
      if (status === 'opening') return;
      savedPositionMs = transport.positionMs();
      await repository.save({ queue, repeat, autoMix, positionMs: savedPositionMs });
    },
    () => reportError('The queue could not be saved, so it may be lost when the app closes'),
  );

  context.subscribe((now, before) => {
    const fields = ['queue', 'repeat', 'autoMix', 'status', 'playing'] as const;
    if (fields.some((field) => now[field] !== before[field])) void save();
  });

  engine.onPosition(({ positionMs, motion, playing }) => {
    const movedMs = Math.abs(positionMs - savedPositionMs);
    if (motion === 'motor' && movedMs >= (playing ? SAVE_EVERY_MS : 1)) void save();
  });

  return save;
}
