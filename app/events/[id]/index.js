export { default } from '../../../src/screens/eventDetail/EventDetailScreen';
