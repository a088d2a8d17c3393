import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TrackActionsSheet } from '@/components/library/TrackActionsSheet';
import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { useLibrary } from '@/stores/app/library';

export default function TrackActionsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const track = useLibrary((state) => state.byId.get(id));
  return track ? <TrackActionsSheet track={track} /> : <LeaveScreen />;
}
