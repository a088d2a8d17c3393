/** Runs a worklet on the thread that handles touches and draws. */
export { scheduleOnUI as runOnUiThread } from 'react-native-worklets';
