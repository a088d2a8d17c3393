import { useStore } from 'zustand';
import { database } from '@/db/app-database';
import { createPlaylistRepository } from '@/db/playlist.repository';
import type { TrackList } from '@/domain/playlist';
import { createPlaylistsStore, type PlaylistsState } from '../playlists.store';
import { libraryStore } from './library';
import { noticesStore } from './notices';
import { playerStore } from './player';

export const playlistsStore = createPlaylistsStore({
  repository: createPlaylistRepository(database),
  library: libraryStore,
  onTransitionChanged: playerStore.getState().setItemTransition,
  reportError: noticesStore.getState().fail,
});

export const usePlaylists = <T>(selector: (state: PlaylistsState) => T): T =>
  useStore(playlistsStore, selector);

export const useList = (listId: string): TrackList | undefined =>
  usePlaylists(({ lists }) => lists.find((list) => list.id === listId));
