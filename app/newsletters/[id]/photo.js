export { default } from '../../../src/screens/newsletter/PhotoScreen';
