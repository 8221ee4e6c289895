export default function GoogleUpdateDialog() {
  return null;
}
