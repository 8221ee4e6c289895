export { default } from '../../src/screens/sharing/DisplayNameScreen';
