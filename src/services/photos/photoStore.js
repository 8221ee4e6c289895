import { Directory, File, Paths } from 'expo-file-system';
import backupExclusion from '../../../modules/backup-exclusion';
import { encodePhoto } from './encodePhoto';

// Where expo-camera, expo-image-picker and expo-image-manipulator write, under Paths.cache.
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Photos are addressed by file name, because the iOS container path changes between installs. */
export function createPhotoStore() {
  const directory = new Directory(Paths.document, 'photos');

  async function deleteCacheCopies() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  }

  return {
    encodePhoto,
    deleteCacheCopies,

    async savePhoto(uri, fileName) {
      directory.create({ idempotent: true });
      new File(uri).copy(new File(directory, fileName));
      // A file operation can reset the flag, so it is set after every save.
      await backupExclusion?.excludeFromBackup(directory.uri);
    },

    /** Resolves with null when the file is gone, as it is after a restore from a backup. */
    async getPhotoUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },

    async listPhotos() {
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },

    async deletePhoto(fileName) {
      deleteIfExists(new File(directory, fileName));
    },

    /** Leaves a file outside the cache directories alone, since it may be the user's original. */
    async deleteCacheCopy(uri) {
      const file = new File(uri);
      // Names are compared, since symbolic links give the cache directory several paths.
      const { name, parentDirectory } = file.parentDirectory;
      const isCacheCopy =
        CACHE_DIRECTORY_NAMES.includes(name) && parentDirectory.name === Paths.cache.name;
      if (isCacheCopy) deleteIfExists(file);
    },

    async deleteAllPhotos() {
      deleteIfExists(directory);
      await deleteCacheCopies();
    },
  };
}
