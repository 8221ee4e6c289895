export { default } from '../../src/screens/sharing/SharingScreen';
