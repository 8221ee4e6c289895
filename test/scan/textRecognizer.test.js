import TextRecognition from '@react-native-ml-kit/text-recognition';
import { createTextRecognizer } from '../../src/services/textRecognizer';
import { addFile } from './fakeFileSystem';

jest.mock('expo-file-system', () => require('./fakeFileSystem'));

const textRecognizer = createTextRecognizer();
const RESULT = { text: '遠足', blocks: [] };

beforeEach(() => jest.spyOn(TextRecognition, 'recognize').mockResolvedValue(RESULT));
afterEach(() => jest.restoreAllMocks());

test('recognizes a local file with the Japanese script', async () => {
  const uri = addFile('file:///cache/ImageManipulator/page.jpg');
  expect(await textRecognizer.recognize(uri)).toBe(RESULT);
  expect(TextRecognition.recognize).toHaveBeenCalledWith(uri, 'Japanese');
});

test.each(['file:///cache/missing.jpg', 'https://school.example/page.jpg'])(
  'never passes %s to ML Kit',
  async (uri) => {
    await expect(textRecognizer.recognize(uri)).rejects.toThrow('is not an existing local file');
    expect(TextRecognition.recognize).not.toHaveBeenCalled();
  },
);
