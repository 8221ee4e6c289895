import { ImageManipulator } from 'expo-image-manipulator';
import { encodePhoto } from '../../src/services/photos/encodePhoto';
import { UnreadablePhotoError } from '../../src/services/photos/UnreadablePhotoError';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/photo.heic';

function mockSourceImage(initialSize, saveError) {
  let size = initialSize;
  const images = [];
  const context = {
    rotate(degrees) {
      if (degrees % 180 !== 0) size = { width: size.height, height: size.width };
      return context;
    },
    resize({ width }) {
      size = { width, height: Math.round((size.height * width) / size.width) };
      return context;
    },
    async renderAsync() {
      if (!size) throw new Error('Could not load the image');
      const saveAsync = async ({ format }) => {
        if (saveError) throw saveError;
        return { uri: `file:///cache/encoded.${format}`, ...size };
      };
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

test('writes a small photo as a JPEG of the same size', async () => {
  mockSourceImage({ width: 1200, height: 1600 });
  expect(await encodePhoto(SOURCE_URI)).toEqual({
    uri: 'file:///cache/encoded.jpeg',
    width: 1200,
    height: 1600,
  });
});

test('scales a 48 megapixel photo down to 3000 pixels', async () => {
  mockSourceImage({ width: 6048, height: 8064 });
  expect(await encodePhoto(SOURCE_URI)).toMatchObject({ width: 2250, height: 3000 });
});

test('keeps the width of a tall screenshot', async () => {
  mockSourceImage({ width: 1080, height: 6000 });
  expect(await encodePhoto(SOURCE_URI)).toMatchObject({ width: 1080 });
});

test('rotates the photo', async () => {
  mockSourceImage({ width: 1600, height: 1200 });
  expect(await encodePhoto(SOURCE_URI, 90)).toMatchObject({ width: 1200, height: 1600 });
});

test('releases the context and every bitmap', async () => {
  const { context, images } = mockSourceImage({ width: 6048, height: 8064 });
  await encodePhoto(SOURCE_URI);
  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test('reports a file that cannot be decoded as unreadable', async () => {
  mockSourceImage(null);
  await expect(encodePhoto(SOURCE_URI)).rejects.toThrow(UnreadablePhotoError);
});

test('passes on a write failure unchanged', async () => {
  const error = new Error('No space left on device');
  mockSourceImage({ width: 1200, height: 1600 }, error);
  await expect(encodePhoto(SOURCE_URI)).rejects.toBe(error);
});
