const PHOTO_SIZE = { width: 1500, height: 2000 };

/**
 * Keeps photos in memory. `photos` maps a file name to the URI that it was saved from, and
 * `cacheCopies` holds the URIs of the temporary files. An encoded URI ends with its rotation.
 */
export function createFakePhotoStore() {
  const photos = new Map();
  const cacheCopies = new Set();
  let encodedCount = 0;

  return {
    photos,
    cacheCopies,
    async encodePhoto(_, rotationDegrees = 0) {
      encodedCount += 1;
      const uri = `file:///cache/${encodedCount}/rotation-${rotationDegrees}`;
      cacheCopies.add(uri);
      return { uri, ...PHOTO_SIZE };
    },
    async savePhoto(uri, fileName) {
      photos.set(fileName, uri);
    },
    getPhotoUri: async (fileName) => (photos.has(fileName) ? `file:///photos/${fileName}` : null),
    listPhotos: async () => [...photos.keys()],
    async deletePhoto(fileName) {
      photos.delete(fileName);
    },
    async deleteCacheCopy(uri) {
      cacheCopies.delete(uri);
    },
    async deleteCacheCopies() {
      cacheCopies.clear();
    },
    async deleteAllPhotos() {
      photos.clear();
      cacheCopies.clear();
    },
  };
}
