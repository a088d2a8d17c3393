import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddTracksSheet } from '@/components/lists/AddTracksSheet';
import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { useList } from '@/stores/app/playlists';

export default function AddTracksRoute(): ReactElement {
  const list = useList(useLocalSearchParams<{ listId: string }>().listId);
  return list ? <AddTracksSheet list={list} /> : <LeaveScreen />;
}
