export function createBrowserPhotoStore() {
  return { async deleteAllPhotos() {} };
}
