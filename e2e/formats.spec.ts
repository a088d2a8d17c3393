import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import { PAGE_FRAMES } from '../modules/deck-engine/src/protocol';
import { readFixture, TONE, TONE_TAGS } from '../scripts/lib/audio-fixtures';
import type { Sound } from '../scripts/lib/wav-file';
import { expect, test } from './support/app';
import { record, waitForSilence, waitForSound } from './support/audio';
import { openPaged } from './support/page-worker';
import { amplitudeAt, pitchHz, slice } from './support/sound-measures';
import { toneFile } from './support/tone-files';

const clickMs = ({ left, sampleRate }: Sound) =>
  (1000 * left.indexOf(left.reduce((most, sample) => Math.max(most, sample)))) / sampleRate;

/** `tone.m4a` after silence that is `rounds` times as long. */
async function lateM4a(rounds: number) {
  const input = new Input({ source: new BufferSource(readFixture('tone.m4a')), formats: [MP4] });
  const track = (await input.getPrimaryAudioTrack())!;
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  const decoderConfig = (await track.getDecoderConfig())!;
  const duration = 1024 / decoderConfig.sampleRate;
  const source = new EncodedAudioPacketSource('aac');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  // One packet of stereo silence.
  const data = Uint8Array.of(0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c);
  const silentPackets = rounds * packets.length;
  for (let index = 0; index < silentPackets + packets.length; index++) {
    const packet = packets[index - silentPackets] ?? packets[0].clone({ data });
    await source.add(packet.clone({ timestamp: index * duration, duration }), { decoderConfig });
  }
  await output.finalize();
  const toneStartMs = 1000 * (silentPackets * duration - packets[0].timestamp);
  return { bytes: Buffer.from(output.target.buffer!), toneStartMs };
}

for (const name of ['tone.m4a', 'tone.ogg', 'tone.opus', 'tone-vbr.mp3', 'tone.flac']) {
  test(`${name} has its exact length, and its pages line up in any order`, async ({ page }) => {
    const file = await openPaged(page, readFixture(name));
    expect(file.info.frames).toBe(TONE.seconds * file.info.sampleRate);
    const straight = await file.read(file.everyPage);
    expect(clickMs(straight)).toBeCloseTo(TONE.clickMs, 0);

    for (const index of file.everyPage.toReversed()) {
      const { left } = await file.read([index]);
      const errors = left.map((sample, at) =>
        Math.abs(sample - straight.left[index * PAGE_FRAMES + at]),
      );
      // AAC makes up some noise afresh. One frame out of line would be off by over 0.01.
      expect(Math.max(...errors)).toBeLessThan(0.002);
    }
  });

  test(`${name} plays what it has when damaged and cut short`, async ({ page }) => {
    const whole = readFixture(name);
    const bytes = whole.subarray(0, Math.floor(0.9 * whole.length));
    bytes.fill(0xa5, whole.length >> 1, (whole.length >> 1) + 200);
    const file = await openPaged(page, bytes);
    const sound = await file.read(file.everyPage);
    expect(file.info.frames / file.info.sampleRate).toBeLessThan(TONE.seconds);
    expect(amplitudeAt(slice(sound, 0, 200), TONE.leftHz)).toBeCloseTo(TONE.gain, 1);
  });
}

test('a click after more than an hour of M4A is on time', async ({ page }) => {
  const { bytes, toneStartMs } = await lateM4a(1900);
  const file = await openPaged(page, bytes);
  const expectedMs = toneStartMs + TONE.clickMs;
  const pageMs = (1000 * PAGE_FRAMES) / file.info.sampleRate;
  const index = Math.floor(expectedMs / pageMs);
  expect(expectedMs).toBeGreaterThan(3_600_000);
  expect(index * pageMs + clickMs(await file.read([index]))).toBeCloseTo(expectedMs, 0);
});

for (const name of ['tone.m4a', 'tone.opus', 'tone-22k.mp3']) {
  test(`${name} is heard at its pitch, whatever its name says`, async ({ app, page }) => {
    await app.open();
    await app.importFiles([{ name: 'song.wav', mimeType: 'audio/wav', buffer: readFixture(name) }]);
    const heard = waitForSound(page, 0.1).then(() => record(page, 0.5));
    await app.rows(TONE_TAGS.title).tap();
    expect(Math.abs(pitchHz(await heard) - TONE.leftHz)).toBeLessThan(2);
  });
}

test("the system's media keys pause, resume and skip", async ({ app, page }) => {
  await page.addInitScript(() => {
    const session = navigator.mediaSession;
    const setActionHandler = session.setActionHandler.bind(session);
    session.setActionHandler = (action, handler) => {
      setActionHandler(action, handler);
      addEventListener(`key-${action}`, () => handler?.({ action }));
    };
  });
  const press = (action: string) =>
    page.evaluate((name) => dispatchEvent(new Event(`key-${name}`)), action);
  await app.open();
  await app.importFiles([
    toneFile({ title: 'A', hz: 300, seconds: 60 }),
    toneFile({ title: 'B', hz: 500, seconds: 60 }),
  ]);
  await app.play('A');
  await waitForSound(page);

  await press('pause');
  await waitForSilence(page);
  await press('play');
  await waitForSound(page);
  await press('nexttrack');
  await expect.poll(async () => Math.round(pitchHz(await record(page, 0.2)))).toBe(500);
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('B');
});
