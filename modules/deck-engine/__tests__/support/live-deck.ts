import type { Sound } from '../../../../scripts/lib/wav-file';
import { OUTPUT_RATE, paged } from '../../lab/studio';
import { createOfflineDeck } from '../../node/offline-deck';

/** The real engine, for tests that act on what it reports as it goes. */
export async function createLiveDeck(open: (uri: string) => Sound) {
  const openFiles = new Set();
  const deck = await createOfflineDeck(OUTPUT_RATE, async (uri) => {
    const file = { ...paged(open(uri)), close: () => void openFiles.delete(file) };
    openFiles.add(file);
    return file;
  });

  /** What is heard in this much time. While `starved`, the decoder hands over no pages. */
  function advance(ms: number, { starved = false } = {}): Sound {
    const frames = Math.round((ms * OUTPUT_RATE) / 1000);
    const [left, right] = [new Float32Array(frames), new Float32Array(frames)];
    for (let frame = 0; frame < frames; frame += 128) {
      if (!starved) deck.supplyPages();
      deck.render(left.subarray(frame, frame + 128), right.subarray(frame, frame + 128));
    }
    return { sampleRate: OUTPUT_RATE, left, right };
  }

  return { engine: deck.engine, core: deck.core, openFiles, advance };
}
