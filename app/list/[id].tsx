import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListScreen } from '@/components/lists/ListScreen';
import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { useList } from '@/stores/app/playlists';

export default function ListRoute(): ReactElement {
  const list = useList(useLocalSearchParams<{ id: string }>().id);
  return list ? <ListScreen list={list} /> : <LeaveScreen />;
}
