import { createEmitter } from '../src/emitter';
import { EngineError } from '../src/engine-error';
import type { AudioPlatform, EngineHost, FileInspector, SystemAudio } from '../src/host';
import { ENGINE_FOLDER } from './assets';
import { createMediaSession } from './media-session';
import { openOutput, type Output } from './output';
import { createReaderClient } from './reader-client';

const NEEDS_SECURE_PAGE = 'Sound needs a current browser, and an https or localhost address';

const reports = createEmitter<[ArrayLike<number>, number]>();
const failures = createEmitter<[EngineError, number | null]>();
const pageReader = createReaderClient(failures.emit);
const fileReader = createReaderClient();
const mediaSession = createMediaSession();

let starting: Promise<void> | null = null;
let output: Output | null = null;
const earlyCommands: number[][] = [];
let lastStreamId = 0;

async function connect(): Promise<void> {
  if (!('AudioWorkletNode' in globalThis)) throw new EngineError('unavailable', NEEDS_SECURE_PAGE);
  const onFailure = (): void => failures.emit(new EngineError('unavailable'), null);
  // Pages go straight from the Worker to the audio thread, so a busy page cannot starve it.
  const pages = new MessageChannel();
  const [opened] = await Promise.all([
    openOutput({ onReport: reports.emit, onFailure }),
    pageReader('servePages', pages.port1),
  ]).catch((cause: unknown) => {
    console.warn(cause);
    throw new EngineError('unavailable');
  });
  for (const message of [pages.port2, ...earlyCommands.splice(0)]) opened.post(message);
  output = opened;
}

const start = (): Promise<void> => (starting ??= connect());

/** A Worker that has died has closed its files anyway. */
const ignoreFailure = (closing: Promise<void>): void => void closing.catch(() => undefined);

const host: EngineHost = {
  send: (command) => (output ? output.post(command) : void earlyCommands.push(command)),
  async open(sourceId, uri) {
    await start();
    return pageReader('openPages', sourceId, uri);
  },
  close: (sourceId) => ignoreFailure(pageReader('closePages', sourceId)),
  sfxUri: (id) => Promise.resolve(`/${ENGINE_FOLDER}/${id}.wav`),
  onReport: reports.on,
  onFailure: failures.on,
};

const inspector: FileInspector = {
  probe: (uri) => fileReader('probe', uri),
  async openFeatures(uri) {
    const id = ++lastStreamId;
    return {
      ...(await fileReader('openFeatures', id, uri)),
      next: () => fileReader('nextFeatures', id),
      close: () => ignoreFailure(fileReader('closeFeatures', id)),
    };
  },
};

const system: SystemAudio = {
  show(nowPlaying) {
    // A media key is no gesture on the page, so it has not woken the device.
    if (nowPlaying?.playing) output?.wake();
    mediaSession.show(nowPlaying);
  },
  onCommand: mediaSession.onCommand,
  // Browsers idle a silent device themselves, so it is never stopped from here.
  setDeckVisible(visible) {
    if (visible) output?.wake();
  },
};

export const platform: AudioPlatform = { start, host, inspector, system };
