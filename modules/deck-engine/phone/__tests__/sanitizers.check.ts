import { expect, it } from 'vitest';

import { readFixture } from '../../../../scripts/lib/audio-fixtures';
import { onPhone } from './support/on-phone';
import { uriOf, writeTrack } from './support/tracks';

const NAMES = ['music.mp3', 'tone.m4a', 'tone.flac', 'tone.aiff', 'tone.ogg', 'tone.opus'];
const uris = NAMES.map((name) => uriOf(writeTrack(name, readFixture(name))));
const corrupt = uriOf(writeTrack('corrupt', Buffer.alloc(9000, 'not audio')));

it.each([
  ['address', 1],
  ['address', 2],
  ['thread', 3],
  ['thread', 4],
] as const)('the %s sanitizer is clean under random use, seed %i', async (build, seed) => {
  const levelAtEnd = await onPhone(
    async (phone, { uris, corrupt, seed }) => {
      const { rig, engine, platform } = phone;
      const random = phone.seededRandom(seed);
      const between = (low: number, high: number) => low + random() * (high - low);
      const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
      const anyFile = () => pick([...uris, corrupt]);
      const sound = {
        rate: 1.2,
        pitchSemitones: 1,
        eqLowDb: 0,
        eqMidDb: 3,
        eqHighDb: 0,
        filter: 0,
      };
      const actions = [
        () => engine.load(anyFile(), { startMs: between(0, 3000) }).then(engine.play),
        () => engine.setNext({ uri: anyFile(), tag: 'next', sound, mixSeconds: pick([0, 1]) }),
        () => engine.startTransition(anyFile(), 0.5),
        () => engine.unload(),
        () => engine.play(),
        () => engine.pause(),
        () => engine.seek(between(-500, 16_000)),
        () => engine.setRate(between(0.5, 2)),
        () => engine.setPitchSemitones(between(-12, 12)),
        () => engine.setColor(pick(['echo', 'reverb', 'noise', 'bitcrush']), random()),
        () => engine.setSlip(random() < 0.5),
        () => engine.startLoop(between(0, 1000), between(0, 2000)),
        () => platform.system.setDeckVisible(random() < 0.5),
        () => rig.dispatch('routeChange', { reason: 'OldDeviceUnavailable' }),
        () => rig.dispatch('interruption', { type: 'began', shouldResume: false }),
        () => platform.inspector.probe(anyFile()),
        () => platform.inspector.openFeatures(anyFile()).then((run) => [run.next(), run.close()]),
      ];

      rig.playFreely();
      for (let round = 0; round < 12; round++) {
        phone.startUiThread(
          (gestures, _, reach) => {
            gestures.beginScratch(0);
            for (let step = 0; step < 400; step++) {
              gestures.moveScratch(reach * Math.sin(step / 9), 8 * step);
              for (const until = Date.now() + 1; Date.now() < until;);
            }
            gestures.endScratch(3200);
          },
          between(10, 5000),
        );
        for (let step = 0; step < 40; step++) {
          const done = Promise.resolve(pick(actions)()).catch((error) => {
            if (error.code !== 'unsupported') throw error;
          });
          if (random() < 0.7) await done;
          await phone.nextTurn();
          rig.sleep(between(0, 20));
        }
        rig.joinUiThread();
        rig.takeHeard();
      }

      // It must still work, and is then torn down while playing, as a reload would.
      await engine.load(uris[1]);
      engine.startLoop(0, 900);
      engine.play();
      const nowPlaying = { title: '', artist: null, album: null, artworkUrl: null, rate: 1 };
      let level = 0;
      while (level < 0.1) {
        await phone.nextTurn();
        rig.sleep(20);
        // An interruption may still have been on its way.
        for (const playing of [false, true]) {
          platform.system.show({ ...nowPlaying, durationMs: 2000, positionMs: 0, playing });
        }
        level = phone.peakOf(rig.takeHeard());
      }
      return level;
    },
    { uris, corrupt, seed },
    { build },
  );
  expect(levelAtEnd).toBeLessThanOrEqual(1);
});
