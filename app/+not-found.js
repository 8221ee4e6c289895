export { default } from '../src/screens/notFound/NotFoundScreen';
