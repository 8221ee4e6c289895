export async function readSharingState() {
  return null;
}
