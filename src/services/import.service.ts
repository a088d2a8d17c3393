import { EngineError } from '@deck-engine/engine-error';
import type { FileInspector } from '@deck-engine/host';
import type { TrackContent } from '@/db/track.repository';
import type { Track } from '@/domain/models';
import { MAX_DURATION_HOURS, MAX_FILE_GB } from '@/domain/track-limits';
import { fieldsFromTags } from '@/domain/track-tags';
import { messageFor, UserError } from '@/domain/user-error';
import { newId } from '@/lib/id';
import type { CopyOptions, Files, PickedFile } from './files';
import { fingerprintOf, haveSameBytes } from './same-file';
import { readTags } from './tags.service';
import { artworkPath, audioPathsOf, discard } from './track-files';

export type ImportOutcome =
  | { status: 'added' | 'restored' | 'duplicate' | 'no-space' | 'skipped' }
  | { status: 'failed'; reason: string };

interface ImportOptions extends CopyOptions {
  /** The files of a batch share it, so that newest first still lists an album in its order. */
  addedAt: number;
}

/** Imports one file. It never rejects, and unless it adds or restores, it leaves nothing behind. */
export type Importer = (source: PickedFile, options: ImportOptions) => Promise<ImportOutcome>;

interface ImportTarget {
  reserveAudioPath: (id: string) => Promise<string>;
  findAlike: (sizeBytes: number, fingerprint: number) => Promise<Track[]>;
  addTrack: (track: Track, content: TrackContent) => Promise<void>;
  restoreFile: (id: string, fileUri: string) => Promise<void>;
}

interface ImporterDeps {
  files: Files;
  inspector: Pick<FileInspector, 'probe'>;
  library: ImportTarget;
  makeArtwork: (picture: Uint8Array) => Promise<Uint8Array>;
}

type Copy = Pick<Track, 'id' | 'fileUri' | 'originalName' | 'sizeBytes'> & { fingerprint: number };

/** A write that fails with less than this free has failed for want of space. */
const NEARLY_FULL_BYTES = 1e6;
const UNREADABLE = 'Could not be read. If it is in a cloud drive, check your connection.';

function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_GB * 1e9) throw new UserError(`Larger than ${MAX_FILE_GB} GB`);
}

export function createImporter({ files, inspector, library, makeArtwork }: ImporterDeps): Importer {
  async function ranOutOfSpace(error: unknown): Promise<boolean> {
    if (error instanceof Error && error.name === 'QuotaExceededError') return true;
    return (await files.freeBytes().catch(() => Infinity)) < NEARLY_FULL_BYTES;
  }

  async function copyIn(
    source: PickedFile,
    fileUri: string,
    options: CopyOptions,
  ): Promise<number> {
    await files.copyIn(source, fileUri, options).catch(async (error: unknown) => {
      throw (await ranOutOfSpace(error)) ? error : new UserError(UNREADABLE);
    });
    const sizeBytes = (await files.stat(fileUri))?.sizeBytes ?? 0;
    // A cloud drive's stream can end early with no error.
    if (sizeBytes < (source.sizeBytes ?? 0)) throw new UserError(UNREADABLE);
    checkSize(sizeBytes);
    return sizeBytes;
  }

  async function matchEarlier(
    copy: Copy,
    signal: AbortSignal,
  ): Promise<'duplicate' | 'restored' | null> {
    const alike = await library.findAlike(copy.sizeBytes, copy.fingerprint);
    let missing: Track | undefined;
    for (const track of alike.filter(({ originalName }) => originalName === copy.originalName)) {
      if (!(await files.stat(track.fileUri))) missing ??= track;
      else if (await haveSameBytes(files, [track.fileUri, copy.fileUri], signal))
        return 'duplicate';
    }
    if (!missing) return null;
    await library.restoreFile(missing.id, copy.fileUri);
    return 'restored';
  }

  /** A track does without a picture that is broken, oversized or cannot be stored. */
  async function storeArtwork(id: string, picture: Uint8Array): Promise<string | null> {
    try {
      await files.write(artworkPath(id), await makeArtwork(picture));
      return artworkPath(id);
    } catch {
      await discard(files, [artworkPath(id)]);
      return null;
    }
  }

  async function add(
    { fingerprint, ...copy }: Copy,
    { signal, addedAt }: ImportOptions,
  ): Promise<'added'> {
    const { format, frames, sampleRate } = await inspector.probe(files.engineUri(copy.fileUri));
    const durationMs = Math.round((1000 * frames) / sampleRate);
    if (durationMs > MAX_DURATION_HOURS * 3_600_000) {
      throw new UserError(`Longer than ${MAX_DURATION_HOURS} hours`);
    }
    const audio = { path: copy.fileUri, sizeBytes: copy.sizeBytes, format };
    const { tags, picture } = await readTags(files, audio);
    const { lyrics, ...fields } = fieldsFromTags(tags, copy.originalName);
    const track: Track = {
      ...copy,
      ...fields,
      format,
      durationMs,
      artworkUri: picture && (await storeArtwork(copy.id, picture)),
      bpmOverride: null,
      firstBeatMs: null,
      keyOverride: null,
      analysisState: 'pending',
      addedAt,
      playCount: 0,
    };
    if (signal.aborted) throw new Error('The import was cancelled');
    await library.addTrack(track, { fingerprint, lyrics });
    return 'added';
  }

  async function explain(error: unknown, signal: AbortSignal): Promise<ImportOutcome> {
    if (signal.aborted) return { status: 'skipped' };
    if (error instanceof EngineError) return { status: 'failed', reason: error.message };
    if (await ranOutOfSpace(error)) return { status: 'no-space' };
    return {
      status: 'failed',
      reason: messageFor(error, 'Could not be saved. Check free space and try again.'),
    };
  }

  return async (source, options) => {
    const id = newId();
    let unclaimed: string[] = [];
    try {
      checkSize(source.sizeBytes ?? 0);
      if ((await files.freeBytes()) < (source.sizeBytes ?? 0)) return { status: 'no-space' };
      const fileUri = await library.reserveAudioPath(id);
      unclaimed = [...audioPathsOf(fileUri), artworkPath(id)];
      const sizeBytes = await copyIn(source, fileUri, options);
      const fingerprint = await fingerprintOf(files, fileUri, sizeBytes);
      // Apple's file systems spell an accented letter as two characters, and others as one.
      const copy = { id, fileUri, originalName: source.name.normalize(), sizeBytes, fingerprint };
      const status = (await matchEarlier(copy, options.signal)) ?? (await add(copy, options));
      if (status !== 'duplicate') unclaimed = [];
      return { status };
    } catch (error) {
      return await explain(error, options.signal);
    } finally {
      await discard(files, unclaimed);
    }
  };
}
