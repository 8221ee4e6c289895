export function createPhotoStore() {
  return {};
}
