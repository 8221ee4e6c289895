export { default } from '../../src/screens/children/ChildrenScreen';
