export { default } from '../../../src/screens/newsletter/NewsletterScreen';
