import backupExclusion from '../../modules/backup-exclusion';
import { createPhotoStore } from '../../src/services/photos/photoStore';
import { addFile, entries } from './fakeFileSystem';

jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('../../modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));

const photoStore = createPhotoStore();
const savePhoto = (fileName) =>
  photoStore.savePhoto(addFile('file:///cache/ImageManipulator/encoded.jpg'), fileName);

beforeEach(() => {
  entries.clear();
  backupExclusion.excludeFromBackup.mockClear();
});

test('saves a photo by file name in the photos directory', async () => {
  await savePhoto('a.jpg');
  expect(await photoStore.getPhotoUri('a.jpg')).toBe('file:///documents/photos/a.jpg');
});

test('excludes the directory from backups after every save', async () => {
  await savePhoto('a.jpg');
  await savePhoto('b.jpg');
  expect(backupExclusion.excludeFromBackup.mock.calls).toEqual([
    ['file:///documents/photos'],
    ['file:///documents/photos'],
  ]);
});

test('has no URI for a missing photo', async () => {
  expect(await photoStore.getPhotoUri('a.jpg')).toBeNull();
});

test('lists no photos before the first save', async () => {
  expect(await photoStore.listPhotos()).toEqual([]);
});

test('deletes one photo, also a second time', async () => {
  await savePhoto('a.jpg');
  await savePhoto('b.jpg');
  await photoStore.deletePhoto('a.jpg');
  await photoStore.deletePhoto('a.jpg');
  expect(await photoStore.listPhotos()).toEqual(['b.jpg']);
});

test.each(['Camera', 'ImagePicker', 'ImageManipulator'])('deletes a copy in %s', async (name) => {
  const uri = addFile(`file:///cache/${name}/copy.jpg`);
  await photoStore.deleteCacheCopy(uri);
  expect(entries.has(uri)).toBe(false);
});

test.each(['file:///storage/Pictures/original.jpg', 'file:///storage/DCIM/Camera/original.jpg'])(
  'never deletes %s as a cache copy',
  async (uri) => {
    await photoStore.deleteCacheCopy(addFile(uri));
    expect(entries.has(uri)).toBe(true);
  },
);

test('deletes all photos and cache copies, and nothing else', async () => {
  await savePhoto('a.jpg');
  addFile('file:///cache/Camera/capture.jpg');
  addFile('file:///documents/SQLite/motta.db');
  await photoStore.deleteAllPhotos();
  expect([...entries]).toEqual(['file:///documents/SQLite/motta.db', 'file:///documents/SQLite']);
});
