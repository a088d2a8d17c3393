/** Remembers analyses that began and never ended, because the app was closed or crashed. */
import type { Files } from './files';

/** A file for each track, with a byte for each attempt. */
const FOLDER = 'attempts';

export interface AnalysisAttempts {
  /** How many attempts in a row were cut short, by track id. */
  unfinished(): Promise<Map<string, number>>;
  begin(trackId: string): Promise<void>;
  end(trackId: string): Promise<void>;
}

/** `begin` and `end` never reject: a full disk should not stop a waveform from being drawn. */
export function createAnalysisAttempts(files: Files): AnalysisAttempts {
  return {
    async unfinished() {
      const counts = new Map<string, number>();
      for (const path of await files.list(FOLDER)) {
        counts.set(path.slice(FOLDER.length + 1), (await files.stat(path))?.sizeBytes ?? 0);
      }
      return counts;
    },
    begin: (trackId) => files.append(`${FOLDER}/${trackId}`, new Uint8Array(1)).catch(console.warn),
    end: (trackId) => files.remove(`${FOLDER}/${trackId}`).catch(console.warn),
  };
}
