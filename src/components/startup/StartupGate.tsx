import { SplashScreen } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useAppFonts } from '@/hooks/useAppFonts';
import { startApp, useStartup } from '@/stores/app/startup';
import { colors } from '@/theme';

import { MessageScreen } from './MessageScreen';

interface StartupGateProps {
  children: ReactNode;
}

const FAILURES = {
  'no-engine': { icon: 'volume-mute-outline', title: 'Audio is not available' },
  'no-library': { icon: 'file-tray-outline', title: 'Your library could not be opened' },
} as const;

/** Shows the app once it can be used. Until then it shows why not. */
export function StartupGate({ children }: StartupGateProps): ReactElement {
  const fontsSettled = useAppFonts();
  const startup = useStartup();
  const waiting = !fontsSettled || startup.phase === 'starting';

  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) {
    return (
      <ActivityIndicator
        aria-label="Opening your library"
        color={colors.actionText}
        style={styles.spinner}
      />
    );
  }
  if ('reason' in startup) {
    return (
      <MessageScreen {...FAILURES[startup.phase]} hint={startup.reason}>
        <Button label="Try again" look="tinted" onPress={() => void startApp()} />
      </MessageScreen>
    );
  }
  if (startup.phase === 'other-tab') {
    return (
      <MessageScreen
        icon="browsers-outline"
        title="Local DJ is open in another tab"
        hint="Close the other tab, and this one carries on by itself."
      />
    );
  }
  return <>{children}</>;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
