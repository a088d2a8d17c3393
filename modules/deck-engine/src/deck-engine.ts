import { createGestures } from './gestures';
import type { EngineHost } from './host';
import { createPositionFeed } from './position-feed';
import { COMMAND, type Source } from './protocol';
import { createTrackSlots } from './track-slots';
import { COLOR_KINDS, SFX_IDS, type DeckEngine, type SfxId } from './types';

/** The one `DeckEngine`, for every host. */
export function createDeckEngine(host: EngineHost): DeckEngine {
  const { send } = host;
  const feed = createPositionFeed(host);
  let lastSourceId = 0;
  const sfxOpenings = new Map<SfxId, Promise<void>>();

  async function open(uri: string): Promise<Source> {
    const id = ++lastSourceId;
    const { sampleRate, frames } = await host.open(id, uri);
    return { id, sampleRate, frames };
  }

  async function openSfx(sfx: SfxId): Promise<void> {
    const { id, sampleRate, frames } = await open(await host.sfxUri(sfx));
    send([COMMAND.addSfx, id, sampleRate, frames, SFX_IDS.indexOf(sfx)]);
  }

  async function prepareSfx(): Promise<void> {
    for (const sfx of SFX_IDS) {
      // One that is open stays so, and one that failed is tried again.
      sfxOpenings.set(sfx, sfxOpenings.get(sfx)?.catch(() => openSfx(sfx)) ?? openSfx(sfx));
    }
    await Promise.all(sfxOpenings.values());
  }

  return {
    ...createGestures(send),
    ...createTrackSlots(host, feed, open),
    play() {
      send([COMMAND.play]);
      feed.foresee({ playing: true });
    },
    pause() {
      send([COMMAND.pause]);
      feed.foresee({ playing: false });
    },
    setRate: (rate) => send([COMMAND.setRate, rate]),
    setPitchSemitones: (semitones) => send([COMMAND.setPitch, semitones]),
    setEq: (lowDb, midDb, highDb) => send([COMMAND.setEq, lowDb, midDb, highDb]),
    setFilter: (position) => send([COMMAND.setFilter, position]),
    setColor: (kind, wet) => send([COMMAND.setColor, COLOR_KINDS.indexOf(kind), wet]),
    setSlip: (on) => send([COMMAND.setSlip, Number(on)]),
    setCues: (positionsMs) => send([COMMAND.setCues, ...positionsMs.slice(0, 4)]),
    startLoop: (startMs, endMs) => send([COMMAND.startLoop, startMs, endMs]),
    stopLoop: () => send([COMMAND.stopLoop]),
    prepareSfx,
    fireSfx: (sfx) => send([COMMAND.fireSfx, SFX_IDS.indexOf(sfx)]),
    position: feed.latest,
    onPosition: feed.on,
  };
}
