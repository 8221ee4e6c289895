export function createFakePhotoStore() {
  return { async deleteAllPhotos() {} };
}
