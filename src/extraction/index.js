export { extractCandidates } from './extractCandidates';
export { getRecognizedText } from './getRecognizedText';
export { InputTooLargeError, MAX_INPUT_CHARACTER_COUNT, MAX_INPUT_LINE_COUNT } from './inputLimits';
