import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddToListSheet } from '@/components/lists/AddToListSheet';
import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { useLibrary } from '@/stores/app/library';

export default function AddToListRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const track = useLibrary(({ byId }) => byId.get(id));
  return track ? <AddToListSheet track={track} /> : <LeaveScreen />;
}
