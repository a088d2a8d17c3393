/** What a platform supplies. Hosts carry commands and reports without reading them. */
import type { EngineError } from './engine-error';
import type { SfxId, Unsubscribe } from './types';

export interface SourceInfo {
  sampleRate: number;
  frames: number;
}

/** Runs the core and feeds it pages. */
export interface EngineHost {
  /** Queues one command for the core, in order. Worklets call it, so it uses no `this`. */
  send: (command: number[]) => void;
  /** Starts serving pages of a file under this id. Rejects with an `EngineError`. */
  open(sourceId: number, uri: string): Promise<SourceInfo>;
  close(sourceId: number): void;
  /** A URI that `open` accepts, for a bundled one-shot. */
  sfxUri(id: SfxId): Promise<string>;
  /** Every report of the core, in order, with when it is heard on the `performance.now()` clock. */
  onReport(listener: (report: ArrayLike<number>, heardAtMs: number) => void): Unsubscribe;
  /** An open file can no longer be read or, with no id, the device has failed. */
  onFailure(listener: (error: EngineError, sourceId: number | null) => void): Unsubscribe;
}

export interface AudioInfo extends SourceInfo {
  /** The usual extension of what the content is, such as "mp3" or "m4a". */
  format: string;
}

/** One run of the core's feature pass over a file, pulled a few seconds of audio at a time. */
export interface FeatureStream extends SourceInfo {
  /** The bytes of `FeaturePass::take`, or null after the last. */
  next(): Promise<Uint8Array | null>;
  close(): void;
}

/** Reads whole files off the JS thread, without holding up playback. */
export interface FileInspector {
  /** Checks that a file decodes and measures it. It may write a seek index beside the file. */
  probe(uri: string): Promise<AudioInfo>;
  openFeatures(uri: string): Promise<FeatureStream>;
}

/** Added to a file's URI to name its seek index, which is rebuilt if it is missing. */
export const SEEK_INDEX_SUFFIX = '.index';

export interface NowPlaying {
  title: string;
  artist: string | null;
  album: string | null;
  /** As an image component would be given it. */
  artworkUrl: string | null;
  durationMs: number;
  positionMs: number;
  rate: number;
  playing: boolean;
}

export type RemoteCommand =
  { kind: 'play' | 'pause' | 'next' | 'previous' } | { kind: 'seek'; positionMs: number };

/** The lock screen and media keys. Calls and unplugged headphones arrive as commands too. */
export interface SystemAudio {
  /** Call it on a change of track, state, tempo or position (not as the position runs on). */
  show(nowPlaying: NowPlaying | null): void;
  onCommand(listener: (command: RemoteCommand) => void): Unsubscribe;
  /** While the Deck shows, the device stays open, so that a paused track can be scratched. */
  setDeckVisible(visible: boolean): void;
}

/** The one export of `phone/platform.ts` and of `web/platform.ts`. Importing it never throws. */
export interface AudioPlatform {
  /** Resolves once the engine can be used, or rejects with an `EngineError` that says why not. */
  start(): Promise<void>;
  host: EngineHost;
  inspector: FileInspector;
  system: SystemAudio;
}
