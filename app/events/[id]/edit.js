export { default } from '../../../src/screens/eventEditor/EditEventScreen';
