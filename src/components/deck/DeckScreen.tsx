import { audioPlatform } from '@deck-engine/index';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { PlayerWash } from '@/components/track/PlayerWash';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MovingView } from '@/components/ui/MovingView';
import { MIN_DECK_HEIGHT } from '@/domain/deck-layout';
import { useDropToClose } from '@/hooks/useDropToClose';
import { useSpaceKey } from '@/hooks/useSpaceKey';
import { useDeckView } from '@/stores/app/deck-view';
import { usePlayer } from '@/stores/app/player';
import { sizes, space } from '@/theme';

import { DeckBands } from './DeckBands';

/** Narrow phones give their gutters to the controls. */
const NARROW_WIDTH = 380;

export function DeckScreen(): ReactElement {
  const track = usePlayer((state) => state.track);
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const closing = useDropToClose({ rises: false });
  const { drop } = closing;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  const setFillsScreen = useDeckView((state) => state.setFillsScreen);
  useAnimatedReaction(
    () => drop.get() === 0,
    (fills, filled) => {
      if (fills !== filled) scheduleOnRN(setFillsScreen, fills);
    },
  );

  useSpaceKey(usePlayer((state) => state.togglePlay));
  useEffect(() => {
    audioPlatform.system.setDeckVisible(true);
    return () => audioPlatform.system.setDeckVisible(false);
  }, []);

  const renderContent = (): ReactElement | null => {
    if (!track) {
      return (
        <EmptyState icon="disc-outline" title="Nothing is playing" hint="Tap a track to play it.">
          <Button label="Choose a track" look="tinted" onPress={closing.close} />
        </EmptyState>
      );
    }
    if (!frame) return null;
    const gutter = frame.width < NARROW_WIDTH ? space.md : sizes.gutter;
    const bands = (
      <DeckBands
        track={track}
        width={frame.width - 2 * gutter}
        height={Math.max(frame.height, MIN_DECK_HEIGHT)}
        closing={closing}
      />
    );
    return frame.height < MIN_DECK_HEIGHT ? <ScrollView>{bands}</ScrollView> : bands;
  };

  return (
    <MovingView
      role="dialog"
      aria-modal
      aria-label="Deck"
      onAccessibilityEscape={closing.close}
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, space.sm),
          paddingBottom: Math.max(insets.bottom, space.md),
        },
        slide,
      ]}
    >
      <PlayerWash />
      <View style={styles.screen} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {renderContent()}
      </View>
    </MovingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
