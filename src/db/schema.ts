/**
 * Script n takes the database from version n to n + 1. A released script never changes: add one.
 * Columns are named as the fields of `domain/models.ts`, so that rows need no renaming.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY NOT NULL,
    fileUri TEXT NOT NULL,
    originalName TEXT NOT NULL,
    format TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    fingerprint INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    title TEXT NOT NULL,
    artist TEXT,
    album TEXT,
    genre TEXT,
    year INTEGER,
    bpmDetected REAL,
    bpmOverride REAL,
    firstBeatMs REAL,
    keyDetected TEXT,
    keyOverride TEXT,
    artworkUri TEXT,
    analysisState TEXT NOT NULL CHECK (analysisState IN ('pending', 'done', 'failed')),
    addedAt INTEGER NOT NULL,
    playCount INTEGER NOT NULL,
    -- The large columns come last, so that listing tracks never has to read past them.
    lyrics TEXT,
    waveformPeaks BLOB
  );
  CREATE INDEX tracks_by_size ON tracks (sizeBytes);

  -- Audio files that are being imported or deleted: the only ones that clean-up may remove.
  CREATE TABLE loose_audio (fileUri TEXT PRIMARY KEY NOT NULL);
  CREATE TRIGGER track_added AFTER INSERT ON tracks BEGIN
    DELETE FROM loose_audio WHERE fileUri = NEW.fileUri;
  END;
  CREATE TRIGGER track_restored AFTER UPDATE OF fileUri ON tracks BEGIN
    DELETE FROM loose_audio WHERE fileUri = NEW.fileUri;
    REPLACE INTO loose_audio VALUES (OLD.fileUri);
  END;
  CREATE TRIGGER track_deleted AFTER DELETE ON tracks BEGIN
    REPLACE INTO loose_audio VALUES (OLD.fileUri);
  END;

  CREATE TABLE cue_points (
    id TEXT PRIMARY KEY NOT NULL,
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    slot INTEGER NOT NULL CHECK (slot BETWEEN 1 AND 4),
    positionMs INTEGER NOT NULL,
    UNIQUE (trackId, slot)
  );

  CREATE TABLE saved_loops (
    id TEXT PRIMARY KEY NOT NULL,
    trackId TEXT NOT NULL UNIQUE REFERENCES tracks ON DELETE CASCADE,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL CHECK (endMs > startMs)
  );

  CREATE TABLE deck_states (
    trackId TEXT PRIMARY KEY NOT NULL REFERENCES tracks ON DELETE CASCADE,
    tempoPct REAL NOT NULL,
    tempoLocked INTEGER NOT NULL,
    keySemitones INTEGER NOT NULL,
    keyLocked INTEGER NOT NULL,
    eqLow REAL NOT NULL,
    eqMid REAL NOT NULL,
    eqHigh REAL NOT NULL,
    filter REAL NOT NULL
  );

  CREATE TABLE playlists (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('playlist', 'mixlist')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    UNIQUE (kind, name)
  );

  CREATE TABLE playlist_entries (
    id TEXT PRIMARY KEY NOT NULL,
    playlistId TEXT NOT NULL REFERENCES playlists ON DELETE CASCADE,
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    position INTEGER NOT NULL,
    transitionSec INTEGER
  );
  CREATE INDEX playlist_entries_by_playlist ON playlist_entries (playlistId, position);
  CREATE INDEX playlist_entries_by_track ON playlist_entries (trackId);

  CREATE TABLE queue_items (
    id TEXT PRIMARY KEY NOT NULL,
    trackId TEXT NOT NULL REFERENCES tracks ON DELETE CASCADE,
    position INTEGER NOT NULL,
    unshuffledPosition INTEGER,
    source TEXT NOT NULL CHECK (source IN ('user', 'list', 'automix')),
    transitionSec INTEGER
  );
  CREATE INDEX queue_items_by_track ON queue_items (trackId);

  CREATE TABLE player_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currentTrackId TEXT REFERENCES tracks ON DELETE SET NULL,
    currentItemId TEXT,
    positionMs INTEGER NOT NULL DEFAULT 0,
    shuffle INTEGER NOT NULL DEFAULT 0,
    repeat TEXT NOT NULL DEFAULT 'off' CHECK (repeat IN ('off', 'all', 'one')),
    autoMix INTEGER NOT NULL DEFAULT 0,
    userOrdered INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO player_state (id) VALUES (1);

  -- Empty until a setting is changed.
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    defaultTransitionSec INTEGER NOT NULL,
    matchTempo INTEGER NOT NULL,
    preferKeyMatch INTEGER NOT NULL,
    scratchSensitivity REAL NOT NULL,
    seekSpanSec REAL NOT NULL,
    scratchSpanSec REAL NOT NULL,
    scratchHintSeen INTEGER NOT NULL
  );
  `,
];
