import { listRecognizedLines } from './layout/readRows';

export const MAX_INPUT_CHARACTER_COUNT = 50_000;
export const MAX_INPUT_LINE_COUNT = 5_000;

export class InputTooLargeError extends Error {
  constructor(message) {
    super(message);
    this.name = 'InputTooLargeError';
    this.code = 'inputTooLarge';
  }
}

export function assertInputSize(recognition) {
  const lines = listRecognizedLines(recognition);
  const texts = lines.length > 0 ? lines.map(({ text }) => text) : [recognition.text ?? ''];
  const characterCount = texts.reduce((total, text) => total + text.length, 0);
  if (characterCount > MAX_INPUT_CHARACTER_COUNT) {
    throw new InputTooLargeError(
      `characterCount=${characterCount} exceeds the limit of ${MAX_INPUT_CHARACTER_COUNT}`,
    );
  }
  const lineCount = lines.length || texts[0].trimEnd().split(/\r\n?|\n/).length;
  if (lineCount > MAX_INPUT_LINE_COUNT) {
    throw new InputTooLargeError(
      `lineCount=${lineCount} exceeds the limit of ${MAX_INPUT_LINE_COUNT}`,
    );
  }
}
