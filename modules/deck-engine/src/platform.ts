export { platform } from '../phone/platform';
