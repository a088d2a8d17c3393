/** What the app sees of the audio engine. Positions are milliseconds of the track. */

export type Unsubscribe = () => void;

export const COLOR_KINDS = ['echo', 'reverb', 'noise', 'bitcrush'] as const;
export type ColorKind = (typeof COLOR_KINDS)[number];

export const SFX_IDS = ['horn', 'siren', 'laser', 'drop', 'clap', 'riser'] as const;
export type SfxId = (typeof SFX_IDS)[number];

/** How one track sounds. An EQ gain of −24 dB or less kills its band. */
export interface TrackSound {
  rate: number;
  pitchSemitones: number;
  eqLowDb: number;
  eqMidDb: number;
  eqHighDb: number;
  filter: number;
}

export interface LoadOptions {
  startMs?: number;
  sound?: TrackSound;
}

/** The track that follows, opened ahead so that the engine can step to it by itself. */
export interface NextTrack {
  uri: string;
  /** Handed back by `onAdvanced`, since the step can cross a later `setNext` on its way. */
  tag: string;
  sound: TrackSound;
  /** Mix into it when this much time is left. With 0 it follows with no gap. */
  mixSeconds: number;
}

/** What moves the track: the motor (also when paused), a scratch, a throw, or a seek drag. */
export type Motion = 'motor' | 'held' | 'thrown' | 'scrubbed';

export interface DeckPosition {
  positionMs: number;
  /** Milliseconds of track per millisecond: 0 at rest, negative backwards. */
  rate: number;
  /** When `positionMs` reaches the ear, on the `performance.now()` clock. */
  heardAtMs: number;
  playing: boolean;
  motion: Motion;
  /** Where the track runs on underneath a scratch in Slip mode. */
  slipMs: number | null;
  loop: { startMs: number; endMs: number } | null;
  /** The crossfade position from 0 to 1, during a transition. */
  mix: number | null;
  /** The id given to the last `endScrub` that the engine has taken. */
  scrubId: number;
}

/**
 * Calls made under a finger. Each is a worklet, so it reaches the engine from the UI thread.
 * Moves and ends that outlive their track, or have no beginning, are ignored.
 */
export interface DeckGestures {
  beginScratch: (stampMs: number) => void;
  /** The finger is `offsetMs` of audio from where it landed. */
  moveScratch: (offsetMs: number, stampMs: number) => void;
  /** While held, moves at a constant rate: 1 is normal speed, negative is backwards. */
  scratch: (velocity: number) => void;
  endScratch: (stampMs: number) => void;
  setCut: (on: boolean) => void;
  /** A seek drag starts. The track cannot end or mix out until `endScrub`. */
  beginScrub: () => void;
  /** While playing, sounds short previews from here; while paused it is silent. */
  moveScrub: (positionMs: number) => void;
  endScrub: (positionMs: number, scrubId: number) => void;
}

export interface DeckEngine extends DeckGestures {
  /**
   * Opens a track, paused. It rejects with an `EngineError`, and then the deck is unchanged.
   * A load that a later `load` or `unload` overtakes has no effect.
   */
  load(uri: string, options?: LoadOptions): Promise<void>;
  unload(): void;
  /** Rejects with an `EngineError` and then leaves no next track. `load` clears it too. */
  setNext(next: NextTrack | null): Promise<void>;
  /** Plays and mixes into a track now, ending any loop or hold. `onAdvanced` reports it. */
  startTransition(
    nextUri: string,
    seconds: number,
    options?: Pick<NextTrack, 'tag' | 'sound'>,
  ): Promise<void>;
  /** At the end of a track with no next one, this starts it again. */
  play(): void;
  pause(): void;
  /** Ends a drag, and a loop that it lands outside. Under a scratch it re-anchors the track. */
  seek(positionMs: number): void;
  setRate(rate: number): void;
  setPitchSemitones(semitones: number): void;
  setEq(lowDb: number, midDb: number, highDb: number): void;
  setFilter(position: number): void;
  /** The effect goes dry when the track changes. */
  setColor(kind: ColorKind, wet: number): void;
  setSlip(on: boolean): void;
  /** Keeps the sound at up to four positions decoded, until the track changes. */
  setCues(positionsMs: number[]): void;
  /** A loop that lies ahead is played into; from past its end, play goes back into it. */
  startLoop(startMs: number, endMs: number): void;
  stopLoop(): void;
  /** Opens the one-shots that are not open yet. `fireSfx` is silent until this has resolved. */
  prepareSfx(): Promise<void>;
  fireSfx(id: SfxId): void;
  /** The latest position reported. */
  position(): DeckPosition;
  /**
   * About 16 a second in steady play, 60 in a scratch or a mix, and at once on a call that changes
   * it. None is from before the last `load` or `seek`.
   */
  onPosition(listener: (position: DeckPosition) => void): Unsubscribe;
  /** The next track has become the current one: with no gap, or as a transition starts. */
  onAdvanced(listener: (tag: string) => void): Unsubscribe;
  /** The track ran out with no next one, and the deck is paused at its end. */
  onEnded(listener: () => void): Unsubscribe;
  /** The current track could no longer be read, or the audio device failed. */
  onError(listener: (error: Error) => void): Unsubscribe;
}
