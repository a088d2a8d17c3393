/**
 * expo-file-system's native classes on a temporary folder, written from their Swift and Kotlin.
 * It shows how the services handle success and failure, not that a phone agrees.
 */
import * as fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { PathUtilities } from '../../../node_modules/expo-file-system/src/pathUtilities';

export const phone = {
  root: '',
  /** What stands behind each `content://` URI: it writes the target, at its own pace. */
  providers: new Map<string, (targetPath: string) => Promise<void>>(),
};

class Entry {
  readonly uri: string;

  constructor(...parts) {
    this.uri = PathUtilities.join(...parts);
  }
  get path() {
    if (/[[\]^|]/.test(this.uri)) throw new Error('java.net.URI: Illegal character in path');
    return fileURLToPath(this.uri);
  }
  get name() {
    return PathUtilities.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  get parentDirectory() {
    return new Directory(PathUtilities.dirname(this.uri));
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  write(bytes: Uint8Array) {
    fs.writeFileSync(this.path, bytes);
  }
  async copy(target: File) {
    if (this.uri.startsWith('content://')) return phone.providers.get(this.uri)(target.path);
    return fs.promises.copyFile(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }
  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const FileMode = { ReadOnly: 'r', Append: 'a' };

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(`${phone.root}/Documents/`).href);
  },
  get cache() {
    return new Directory(pathToFileURL(`${phone.root}/Caches/`).href);
  },
  availableDiskSpace: 1e9,
};
