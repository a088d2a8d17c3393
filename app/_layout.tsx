import { SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';

import { AppFrame } from '@/components/startup/AppFrame';
import { StartupGate } from '@/components/startup/StartupGate';
import { stopIdleFlings } from '@/components/touch/stop-idle-flings';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notices } from '@/components/ui/Notices';
import { usePlayhead } from '@/hooks/usePlayhead';
import { RootStack } from '@/navigation/RootStack';
import { startApp } from '@/stores/app/startup';

/** A sheet that is opened by a link, or by a reload, still has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();
void startApp();
stopIdleFlings();

export default function RootLayout(): ReactElement {
  usePlayhead();
  return (
    <AppFrame>
      <StartupGate>
        <RootStack />
        <Notices />
        <ConfirmDialog />
      </StartupGate>
    </AppFrame>
  );
}
