import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TransitionSheet } from '@/components/lists/TransitionSheet';
import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { useList } from '@/stores/app/playlists';

export default function TransitionRoute(): ReactElement {
  const { listId, entryId } = useLocalSearchParams<{ listId: string; entryId: string }>();
  const entry = useList(listId)?.entries.find(({ id }) => id === entryId);
  return entry ? <TransitionSheet listId={listId} entry={entry} /> : <LeaveScreen />;
}
