import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '@/components/startup/MessageScreen';
import { Button } from '@/components/ui/Button';

export default function NotFoundRoute(): ReactElement {
  return (
    <MessageScreen
      icon="compass-outline"
      title="Nothing here"
      hint="That link leads to no screen of this app."
    >
      <Button label="Open the Library" look="primary" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
