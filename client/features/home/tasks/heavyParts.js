// A browser gets sending with the rest of the app.
export { SendAction } from './SendAction';
