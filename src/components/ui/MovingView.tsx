import Animated from 'react-native-reanimated';

/** For what a transform moves on every frame. */
export const MovingView = Animated.View;
