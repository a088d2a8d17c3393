import type { Track } from './models';

export interface TrackEdit extends Pick<
  Track,
  'title' | 'artist' | 'album' | 'genre' | 'year' | 'bpmOverride' | 'keyOverride'
> {
  lyrics: string | null;
}
