/** The records that the app stores. Times are milliseconds since the epoch. */

export type AnalysisState = 'pending' | 'done' | 'failed';

/** A library track. Its lyrics and waveform are large, so they are read only when shown. */
export interface Track {
  id: string;
  /** Relative to the app's storage root, which can move. So is `artworkUri`. */
  fileUri: string;
  originalName: string;
  format: string;
  sizeBytes: number;
  durationMs: number;
  title: string;
  artist: string | null;
  album: string | null;
  genre: string | null;
  year: number | null;
  bpmDetected: number | null;
  bpmOverride: number | null;
  firstBeatMs: number | null;
  /** A Camelot code such as "8A". So is `keyOverride`. */
  keyDetected: string | null;
  keyOverride: string | null;
  artworkUri: string | null;
  analysisState: AnalysisState;
  addedAt: number;
  playCount: number;
}

export interface CuePoint {
  id: string;
  trackId: string;
  /** From 1 to 4. */
  slot: number;
  positionMs: number;
}

export interface SavedLoop {
  id: string;
  trackId: string;
  startMs: number;
  endMs: number;
}

export type PlaylistKind = 'playlist' | 'mixlist';

export interface Playlist {
  id: string;
  name: string;
  kind: PlaylistKind;
  createdAt: number;
  updatedAt: number;
}

export interface PlaylistEntry {
  id: string;
  trackId: string;
  /** In a Mix List, the length of the mix out of this row; null takes it from Settings. */
  transitionSec: number | null;
}

export type QueueSource = 'user' | 'list' | 'automix';

export interface QueueItem extends PlaylistEntry {
  source: QueueSource;
}

/** How one track is set to sound. EQ gains are in dB; the filter runs from −1 to 1. */
export interface DeckState {
  tempoPct: number;
  tempoLocked: boolean;
  keySemitones: number;
  keyLocked: boolean;
  eqLow: number;
  eqMid: number;
  eqHigh: number;
  filter: number;
}

export type RepeatMode = 'off' | 'all' | 'one';

export interface Settings {
  defaultTransitionSec: number;
  matchTempo: boolean;
  preferKeyMatch: boolean;
  scratchSensitivity: number;
  /** Seconds across the waveform in Seek mode, and in Scratch mode. */
  seekSpanSec: number;
  scratchSpanSec: number;
  scratchHintSeen: boolean;
}
