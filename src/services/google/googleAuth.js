export function createGoogleAuth() {
  return {};
}
