import { describe, expect, it } from 'vitest';

import { onPhone } from './support/on-phone';
import { toneTrack } from './support/tracks';

const tracks = [toneTrack('Long', 60)];
/** The level of the track. */
const LOUD = expect.closeTo(0.5, 1);

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  it.each([
    ['resumes what was playing', { paused: false, shouldResume: true, during: null }, true],
    ['leaves paused what was paused', { paused: true, shouldResume: true, during: null }, false],
    ['obeys "do not resume"', { paused: false, shouldResume: false, during: null }, false],
    ['obeys a pause made in it', { paused: false, shouldResume: true, during: 'pause' }, false],
    [
      'stays paused if headphones left',
      { paused: false, shouldResume: true, during: 'unplug' },
      false,
    ],
  ])('a call is silent, and its end %s', async (_, call, resumes) => {
    const seen = await onPhone(
      async (phone, { tracks, paused, shouldResume, during }) => {
        const { player } = await phone.startPlayer(tracks);
        phone.plugIn();
        phone.platform.system.setDeckVisible(true);
        player().playTracks(['Long'], 0);
        await phone.advance(1000);
        if (paused) player().pause();
        // Android says so twice when a ringing call is answered.
        await phone.systemEvent('interruption', { type: 'began', shouldResume: false });
        await phone.systemEvent('interruption', { type: 'began', shouldResume: false });
        const inCall = { level: await phone.listen(500), open: phone.rig.device().running };
        if (during === 'pause') await phone.systemEvent('playbackNotificationPause');
        if (during === 'unplug') phone.unplug();
        await phone.systemEvent('interruption', { type: 'ended', shouldResume });
        const seconds = phone.engine.position().positionMs / 1000;
        return { inCall, seconds, level: await phone.listen(200), playing: player().playing };
      },
      { tracks, ...call },
      { os },
    );
    expect(seen).toEqual({
      inCall: { level: 0, open: false },
      seconds: expect.closeTo(1, 1),
      level: resumes ? LOUD : 0,
      playing: resumes,
    });
  });

  it('unplugging pauses with not one sample on the speaker, even while JS is busy', async () => {
    const seen = await onPhone(
      async (phone, tracks) => {
        const { rig } = phone;
        const { player } = await phone.startPlayer(tracks);
        phone.plugIn();
        player().playTracks(['Long'], 0);
        const before = await phone.listen(500);
        phone.unplug();
        rig.playBlocks(100);
        await phone.advance(1000);
        const [onSpeaker, { playing }] = [phone.peakOf(rig.takeHeard()), player()];
        player().play();
        return { before, onSpeaker, playing, whenAsked: await phone.listen(200) };
      },
      tracks,
      { os },
    );
    expect(seen).toEqual({ before: LOUD, onSpeaker: 0, playing: false, whenAsked: LOUD });
  });

  it('unplugging silences a scratch until the finger lifts, and the next one is heard', async () => {
    const seen = await onPhone(
      async (phone, tracks) => {
        const { rig, engine } = phone;
        const { player } = await phone.startPlayer(tracks);
        phone.plugIn();
        phone.platform.system.setDeckVisible(true);
        player().playTracks(['Long'], 0);
        await phone.advance(500);
        engine.beginScratch(0);
        engine.scratch(1);
        const before = await phone.listen(300);
        phone.unplug();
        rig.playBlocks(20);
        await phone.advance(1000);
        engine.endScratch(1300);
        await phone.until(() => rig.device().running);
        await phone.advance(500);
        const [onSpeaker, { playing }] = [phone.peakOf(rig.takeHeard()), player()];
        engine.beginScratch(2000);
        engine.scratch(1);
        return { before, onSpeaker, playing, nextScratch: await phone.listen(300) };
      },
      tracks,
      { os },
    );
    expect(seen).toEqual({ before: LOUD, onSpeaker: 0, playing: false, nextScratch: LOUD });
  });

  it('plugging headphones in does not pause', async () => {
    const seen = await onPhone(
      async (phone, tracks) => {
        const { player } = await phone.startPlayer(tracks);
        player().playTracks(['Long'], 0);
        await phone.advance(500);
        phone.plugIn();
        return { level: await phone.listen(200), playing: player().playing };
      },
      tracks,
      { os },
    );
    expect(seen).toEqual({ level: LOUD, playing: true });
  });
});

it('pauses when Android breaks the stream before it has unlisted the headphones', async () => {
  const seen = await onPhone(
    async (phone, tracks) => {
      const { player } = await phone.startPlayer(tracks);
      phone.plugIn();
      player().playTracks(['Long'], 0);
      await phone.advance(500);
      phone.rig.breakStream();
      return { level: await phone.listen(200), playing: player().playing };
    },
    tracks,
    { os: 'android' },
  );
  expect(seen).toEqual({ level: 0, playing: false });
});
