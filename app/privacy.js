export { default } from '../src/screens/privacy/PrivacyScreen';
