import type { Track } from './models';
import { MAX_NAME_LENGTH } from './track-limits';

const CONTROL_CHARACTERS = /\p{Cc}+/gu;
/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 60;

export const lengthOf = (text: string): number => Array.from(text).length;

/** Cuts between characters, never through an emoji. */
export const cutTo = (text: string, length: number): string =>
  Array.from(text.slice(0, 2 * length))
    .slice(0, length)
    .join('')
    .trimEnd();

export const tidyLine = (text: string): string => text.replace(CONTROL_CHARACTERS, ' ').trim();

/** SQLite would end the text at a null character. */
export const tidyLyrics = (text: string): string =>
  text.replace(/\r\n?/g, '\n').replace(/\0/g, '').trim();

/** The title of a track that has none: its file's name, without the extension. */
export function titleFromFileName(fileName: string): string {
  const name = tidyLine(fileName);
  const stem = name.replace(/\.[a-z][a-z\d]{1,3}$/i, '').trim();
  return cutTo(stem || name || 'Untitled', MAX_NAME_LENGTH);
}

/** "Artist - Title.mp3", in a form that every file system takes as one visible file. */
export function sharedFileName({ artist, title, format }: Track): string {
  const name = (artist ? `${artist} - ${title}` : title)
    // expo-file-system leaves brackets and carets as they are in a URI, which Android rejects.
    .replace(/\[/g, '(')
    .replace(/\]/g, ')')
    .replace(/[/\\:*?"<>|^]/g, '_')
    .replace(/^[.\s]+/, '');
  return `${cutTo(name, MAX_FILE_NAME_LENGTH) || 'Track'}.${format}`;
}
