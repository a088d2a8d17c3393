import { WasmReader, type AudioSource, type ByteFile } from '../wasm/reader';
import { blobAt, readSeekIndex, saveSeekIndex } from './stored-files';

declare class FileReaderSync {
  readAsArrayBuffer(blob: Blob): ArrayBuffer;
}

/** Our readers are synchronous, which only a Worker allows. */
function bytesOf(blob: Blob): ByteFile {
  const reader = new FileReaderSync();
  return {
    size: blob.size,
    read(offset, into) {
      const bytes = reader.readAsArrayBuffer(blob.slice(offset, offset + into.length));
      into.set(new Uint8Array(bytes));
      return bytes.byteLength;
    },
  };
}

/** Opens a file with our own readers or, failing that, with the browser's codecs. */
export async function openSource(module: WebAssembly.Module, uri: string): Promise<AudioSource> {
  const [blob, savedIndex] = await Promise.all([blobAt(uri), readSeekIndex(uri)]);
  const reader = WasmReader.open(module, bytesOf(blob), savedIndex);
  if (reader?.newIndex) await saveSeekIndex(uri, reader.newIndex);
  // Imported late, since the demuxers are most of this Worker's code.
  return reader ?? (await import('./codec-source')).CodecSource.open(module, blob);
}
