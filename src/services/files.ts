/** The app's private storage. Paths are "folder/name", relative to a root that can move. */

/** A file that the user chose in the system picker. */
export interface PickedFile {
  name: string;
  /** Some cloud drives do not say. */
  sizeBytes: number | null;
  uri: string;
}

export interface CopyOptions {
  signal: AbortSignal;
  onProgress: (copiedBytes: number) => void;
}

export interface Files {
  /** What the audio engine opens. */
  engineUri(path: string): string;
  /** What an image component shows. */
  imageUrl(path: string): Promise<string>;
  freeBytes(): Promise<number>;
  /** Null if there is no such file. */
  stat(path: string): Promise<{ sizeBytes: number } | null>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** Fewer bytes come back at the end of the file. It rejects if there is no such file. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if need be. A browser rewrites the whole file, so append in large pieces. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** When it rejects, part of the file may be left at `path`. */
  copyIn(source: PickedFile, path: string, options: CopyOptions): Promise<void>;
  /** A file that is already gone is not an error. */
  remove(path: string): Promise<void>;
}

export interface AudioPicker {
  /** Opens the system picker. Nothing comes back if the user leaves it. */
  pick(): Promise<PickedFile[]>;
  /** Lets go of a file that will not be read again. */
  release(file: PickedFile): void;
}
