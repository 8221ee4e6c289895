export default function GoogleAccountRow() {
  return null;
}
