export { default } from '../../src/screens/sharing/JoinScreen';
