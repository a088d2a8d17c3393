export { platform } from '../web/platform';
