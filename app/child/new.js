export { default } from '../../src/screens/childEditor/ChildEditorScreen';
