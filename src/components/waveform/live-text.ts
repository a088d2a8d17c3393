import type { StyleProp, TextStyle } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

export interface LiveTextProps {
  text: DerivedValue<string>;
  /** It needs a width, since a change of text lays nothing out again. */
  style: StyleProp<TextStyle>;
  testID?: string;
}
