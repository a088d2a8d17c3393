import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditTrackSheet } from '@/components/edit/EditTrackSheet';
import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { useLibrary } from '@/stores/app/library';

export default function EditTrackRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const track = useLibrary((state) => state.byId.get(id));
  return track ? <EditTrackSheet key={id} track={track} /> : <LeaveScreen />;
}
