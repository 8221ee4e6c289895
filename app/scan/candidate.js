export { default } from '../../src/screens/review/CandidateScreen';
