export function createFakeGoogleAuth() {
  return {};
}
