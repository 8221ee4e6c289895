export { default } from '../../src/screens/review/ReviewScreen';
