/** Runs a worklet on the thread that handles touches. */
export { scheduleOnUI as runOnTouchThread } from 'react-native-worklets';
