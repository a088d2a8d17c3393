import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { MessageScreen } from './MessageScreen';

/** Takes the place of a screen that has thrown. The stores and the music carry on beneath it. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      icon="warning-outline"
      title="Something went wrong"
      hint="This screen could not be shown. Your music is safe."
    >
      <Button label="Try again" look="primary" onPress={() => void retry()} />
      {router.canGoBack() && <Button label="Go back" onPress={() => router.back()} />}
    </MessageScreen>
  );
}
