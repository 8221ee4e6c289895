export { default } from '../../src/screens/sharing/StartSharingScreen';
