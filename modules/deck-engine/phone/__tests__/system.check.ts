import { describe, expect, it } from 'vitest';

import { onPhone } from './support/on-phone';
import { toneTrack } from './support/tracks';

const long = { ...toneTrack('Long', 60), artist: 'Someone', artworkUri: 'file:///art/a%20b.jpg' };
const short = ['One', 'Two', 'Three'].map((id) => toneTrack(id, 1));
const tracks = [long, ...short];
/** The level of every track. */
const LOUD = expect.closeTo(0.5, 1);

it('plays through the queue in the background, with no JS timer', async () => {
  const seen = await onPhone(async (phone, tracks) => {
    const { player, errors } = await phone.startPlayer(tracks);
    player().playTracks(['One', 'Two', 'Three'], 0);
    await phone.setAppState('background');
    const heard = [];
    for (let track = 0; track < 3; track++) {
      await phone.advance(track === 0 ? 400 : 900);
      heard.push([await phone.listen(100), phone.system.lockScreen().title]);
    }
    await phone.advance(1000);
    return { heard, errors, playing: player().playing, starts: phone.rig.device().starts };
  }, tracks);
  expect(seen).toEqual({
    heard: short.map(({ id }) => [LOUD, id]),
    errors: [],
    playing: false,
    starts: 1,
  });
});

describe('the lock screen', () => {
  it('shows the track from its first play, and replaces the artwork of one that has none', async () => {
    const [beforePlay, playing, paused, next] = await onPhone(async (phone, tracks) => {
      const { player } = await phone.startPlayer(tracks);
      const shown = [];
      const steps = [
        () => ['Long', 'One'].forEach(player().addToQueue),
        () => player().play(),
        () => player().pause(),
        () => player().next(),
      ];
      for (const step of steps) {
        step();
        await phone.advance(500);
        shown.push(phone.system.lockScreen());
      }
      return shown;
    }, tracks);
    expect(beforePlay).toEqual({});
    expect(playing).toMatchObject({ title: 'Long', artist: 'Someone', duration: 60, speed: 1 });
    expect(playing).toMatchObject({ state: 'playing', artwork: { uri: '/art/a b.jpg' } });
    expect(paused).toMatchObject({
      state: 'paused',
      speed: 0,
      elapsedTime: expect.closeTo(0.5, 1),
    });
    expect(next).toMatchObject({ title: 'One', artist: '' });
    expect(next.artwork.uri).toMatch(/^\/.*blank-artwork\.png$/);
  });

  it.each([
    ['ios', { skipForward: false, skipBackward: false }],
    ['android', { play: true, pause: true, nextTrack: true, previousTrack: true, seekTo: true }],
  ] as const)('offers next and previous on %s, and obeys its controls', async (os, controls) => {
    const seen = await onPhone(
      async (phone, tracks) => {
        const { player } = await phone.startPlayer(tracks);
        player().playTracks(['Long', 'One'], 0);
        const states = [];
        for (const button of ['NextTrack', 'PreviousTrack', 'Pause', 'SeekTo', 'Play', 'Stop']) {
          await phone.advance(100);
          await phone.systemEvent(`playbackNotification${button}`, { value: 42 });
          const seconds = Math.round(phone.engine.position().positionMs / 1000);
          states.push(`${player().track?.id} ${seconds} ${player().playing}`);
        }
        const { controls } = phone.system.lockScreen();
        await phone.systemEvent('playbackNotificationDismissed');
        return { states, controls, dismissed: phone.system.lockScreen() };
      },
      tracks,
      { os },
    );
    expect(seen).toEqual({
      states: [
        'One 0 true',
        'Long 0 true',
        'Long 0 false',
        'Long 42 false',
        'Long 42 true',
        'Long 42 false',
      ],
      controls,
      dismissed: {},
    });
  });
});

describe('the device', () => {
  it('is open only for sound or the Deck, and the track keeps its place meanwhile', async () => {
    const seen = await onPhone(async (phone, tracks) => {
      const { player } = await phone.startPlayer(tracks);
      const open: Record<string, boolean> = {};
      async function note(name: string, step: () => unknown, ms = 100) {
        await step();
        await phone.advance(ms);
        open[name] = phone.rig.device().running;
      }
      await note('loaded', () => player().addToQueue('Long'));
      await note('playing', () => player().play());
      await note('just paused', () => player().pause());
      await note('long paused', () => null, 7000);
      await note('after a seek', () => player().seek(20_000));
      await note('Deck showing', () => phone.platform.system.setDeckVisible(true), 7000);
      await note('screen locked', () => phone.setAppState('background'));
      await note('played from there', () => phone.systemEvent('playbackNotificationPlay'), 1000);
      return { open, positionMs: phone.engine.position().positionMs };
    }, tracks);
    expect(Object.keys(seen.open).filter((name) => seen.open[name])).toEqual([
      'playing',
      'just paused',
      'Deck showing',
      'played from there',
    ]);
    expect(Math.abs(seen.positionMs - 21_000)).toBeLessThan(30);
  });

  it('is started again, at the same rate and place, when a change of output stops it', async () => {
    const seen = await onPhone(async (phone, tracks) => {
      const { player } = await phone.startPlayer(tracks);
      player().playTracks(['Long'], 0);
      await phone.advance(1000);
      const { sampleRate } = phone.rig.device();
      phone.rig.breakDevice();
      await phone.systemEvent('routeChange', { reason: 'NewDeviceAvailable' });
      await phone.until(() => phone.rig.device().running);
      const level = await phone.listen(1000);
      const seconds = phone.engine.position().positionMs / 1000;
      return { level, seconds, rates: [sampleRate, phone.rig.device().sampleRate] };
    }, tracks);
    expect(seen).toEqual({ level: LOUD, seconds: expect.closeTo(2, 1), rates: [48000, 48000] });
  });

  it('pauses and says why when the system refuses it, and plays on the next try', async () => {
    const seen = await onPhone(async (phone, tracks) => {
      const { player, errors } = await phone.startPlayer(tracks);
      phone.rig.refuseDevice(true);
      player().playTracks(['Long', 'One'], 0);
      await phone.settle();
      const { playing } = player();
      phone.rig.refuseDevice(false);
      player().play();
      return { playing, errors, level: await phone.listen(200), id: player().track?.id };
    }, tracks);
    const errors = [expect.stringContaining('on a call')];
    expect(seen).toEqual({ playing: false, errors, level: LOUD, id: 'Long' });
  });

  it('takes the sound from other Android apps only at play', async () => {
    const focus = await onPhone(
      async (phone, tracks) => {
        const { player } = await phone.startPlayer(tracks);
        player().addToQueue('Long');
        phone.platform.system.setDeckVisible(true);
        await phone.advance(100);
        const before = phone.system.observingInterruptions;
        player().play();
        await phone.advance(100);
        return [before, phone.system.observingInterruptions];
      },
      tracks,
      { os: 'android' },
    );
    expect(focus).toEqual([false, true]);
  });
});
