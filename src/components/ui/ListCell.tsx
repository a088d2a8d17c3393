/** FlashList's `CellRendererComponent`. Phones read rows out by where they are drawn. */
export { View as ListCell } from 'react-native';
