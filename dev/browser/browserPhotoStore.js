import { encodePhoto } from '../../src/services/photos/encodePhoto';

const STORAGE_NAME = 'motta-photos';

/** Keeps photos in the browser's Cache Storage. A blob: URI stands for a cache copy. */
export function createBrowserPhotoStore() {
  const objectUrls = new Map();
  const openStorage = () => caches.open(STORAGE_NAME);

  async function listPhotos() {
    const requests = await (await openStorage()).keys();
    return requests.map((request) => request.url.split('/').at(-1));
  }

  async function deletePhoto(fileName) {
    URL.revokeObjectURL(objectUrls.get(fileName));
    objectUrls.delete(fileName);
    await (await openStorage()).delete(`/${fileName}`);
  }

  return {
    encodePhoto,
    listPhotos,
    deletePhoto,

    async savePhoto(uri, fileName) {
      const blob = await (await fetch(uri)).blob();
      await (await openStorage()).put(`/${fileName}`, new Response(blob));
    },

    async getPhotoUri(fileName) {
      if (!objectUrls.has(fileName)) {
        const response = await (await openStorage()).match(`/${fileName}`);
        if (!response) return null;
        objectUrls.set(fileName, URL.createObjectURL(await response.blob()));
      }
      return objectUrls.get(fileName);
    },

    async deleteCacheCopy(uri) {
      URL.revokeObjectURL(uri);
    },

    // The browser frees blob: URIs when the page unloads.
    async deleteCacheCopies() {},

    async deleteAllPhotos() {
      await Promise.all((await listPhotos()).map(deletePhoto));
    },
  };
}
