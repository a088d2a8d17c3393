import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewListSheet } from '@/components/lists/NewListSheet';

export default function NewListRoute(): ReactElement {
  const { kind, trackId } = useLocalSearchParams<{ kind?: string; trackId?: string }>();
  return <NewListSheet kind={kind === 'mixlist' ? 'mixlist' : 'playlist'} trackId={trackId} />;
}
