import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { NowPlaying } from '@/components/library/NowPlaying';
import { PlayerWash } from '@/components/track/PlayerWash';
import { FloatingBars } from '@/navigation/FloatingBars';
import { TabBar } from '@/navigation/TabBar';

// Off by default in browsers, where the tabs would then show through one another.
enableScreens();

export default function TabsLayout(): ReactElement {
  return (
    <>
      <PlayerWash />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <FloatingBars>
            <NowPlaying />
            <TabBar state={state} navigation={navigation} />
          </FloatingBars>
        )}
      />
    </>
  );
}
