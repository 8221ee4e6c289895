export { default } from '../../src/screens/eventEditor/NewEventScreen';
