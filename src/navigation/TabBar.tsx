import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, glow, iconSizes, radii, shadows, sizes, space, springs } from '@/theme';

type TabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'>;

const TABS = [
  { route: 'index', label: 'Library', icon: 'musical-notes' },
  { route: 'playlists', label: 'Playlists', icon: 'albums' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: TabBarProps): ReactElement {
  const [tabWidth, setTabWidth] = useState(0);
  const selected = TABS.findIndex((tab) => tab.route === state.routes[state.index]?.name);
  const markerAt = useDerivedValue(() => withSpring(selected, springs.snappy));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: markerAt.get() * tabWidth }],
  }));

  return (
    <View style={styles.shell}>
      <View style={styles.well}>
        <View
          role="tablist"
          onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / TABS.length)}
          style={styles.tabs}
        >
          <Animated.View style={[styles.marker, slide]}>
            <View style={styles.dash} />
          </Animated.View>
          {TABS.map(({ route, label, icon }, index) => {
            const active = index === selected;
            const color = active ? colors.text : colors.textMuted;
            return (
              <Touchable
                key={route}
                role="tab"
                label={label}
                active={active}
                feel="tick"
                onPress={() => navigation.navigate(route)}
                style={styles.tab}
              >
                <Icon name={active ? icon : `${icon}-outline`} size={iconSizes.md} color={color} />
                <Text variant="labelSmall" color={color}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: {
    height: sizes.tabBar,
    padding: space.xxs,
    borderRadius: radii.sheet - 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardSolid,
    boxShadow: glow(colors.action, 0.22),
  },
  well: {
    flex: 1,
    padding: space.xs,
    borderRadius: radii.sheet - 5,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingBottom: space.xxs,
  },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / TABS.length}%`,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.card - 2,
    borderWidth: 1,
    borderColor: colors.activeOutline,
    backgroundColor: colors.actionTint,
  },
  dash: {
    width: 14,
    height: 2.5,
    marginBottom: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.active,
    boxShadow: shadows.active,
  },
});
