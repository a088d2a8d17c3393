import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { Platform, type ViewStyle } from 'react-native';

import { NowPlaying } from '@/components/library/NowPlaying';
import { PlayerWash } from '@/components/track/PlayerWash';
import { FloatingBars } from '@/navigation/FloatingBars';
import { TabBar } from '@/navigation/TabBar';

/**
 * A browser stacks the tabs, which would show through one another. Those not chosen stay laid
 * out, since a list with no size forgets its place.
 */
const UNCHOSEN = Platform.select<ViewStyle>({ web: { visibility: 'hidden' } });

export default function TabsLayout(): ReactElement {
  // A list's page has its own capsule, and a browser keeps the tabs in the page beneath it.
  const underList = useNavigationState(
    ({ routes }) => Platform.OS === 'web' && routes.some(({ name }) => name === 'list/[id]'),
  );
  return (
    <>
      <PlayerWash />
      <Tabs
        screenOptions={({ route, navigation }) => {
          const { routes, index } = navigation.getState();
          return {
            headerShown: false,
            sceneStyle: routes[index]?.key === route.key ? null : UNCHOSEN,
          };
        }}
        tabBar={({ state, navigation }) => (
          <FloatingBars>
            {!underList && <NowPlaying />}
            <TabBar state={state} navigation={navigation} />
          </FloatingBars>
        )}
      />
    </>
  );
}
