export { default } from '../../src/screens/allEvents/AllEventsScreen';
