import { createEmitter } from '../src/emitter';
import { EngineError } from '../src/engine-error';
import type { AudioPlatform, EngineHost, FileInspector } from '../src/host';
import type { AudioLibrary } from './audio-library';
import { sfxUri } from './bundled-files';
import { createNativeHost, type NativeBindings, type NativeHost } from './native-host';
import { createOutput, type Output } from './output';
import { createSystemAudio } from './system-audio';

const DEVICE_REFUSED = 'The sound could not start. If you are on a call, try again when it ends.';

function createEngineHost(native: NativeHost, output: Output): EngineHost {
  const failures = createEmitter<[EngineError, number | null]>();
  native.onSourceFailed((sourceId) => failures.emit(new EngineError('not-found'), sourceId));
  output.onRefused(() => failures.emit(new EngineError('unavailable', DEVICE_REFUSED), null));
  return {
    send: native.send,
    open: native.openSource,
    close: native.closeSource,
    sfxUri,
    onReport: native.onReport,
    onFailure: failures.on,
  };
}

function createInspector(native: NativeHost): FileInspector {
  let lastRunId = 0;
  return {
    probe: native.probe,
    async openFeatures(uri) {
      const runId = ++lastRunId;
      const { sampleRate, frames } = await native.openFeatures(runId, uri);
      return {
        sampleRate,
        frames,
        next: () => native.nextFeatures(runId).then((bytes) => bytes && new Uint8Array(bytes)),
        close: () => native.closeFeatures(runId),
      };
    },
  };
}

export function createLinkedPlatform(
  library: AudioLibrary,
  bindings: NativeBindings,
): AudioPlatform {
  const native = createNativeHost(bindings);
  const output = createOutput(native);
  return {
    // The device opens when sound is wanted, so that a launch does not stop another app's music.
    start: () => Promise.resolve(),
    system: createSystemAudio(library, native, output),
    host: createEngineHost(native, output),
    inspector: createInspector(native),
  };
}
