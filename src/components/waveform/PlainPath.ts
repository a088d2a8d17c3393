/** A path with only a shape and paint. */
export { Path as PlainPath } from 'react-native-svg';
