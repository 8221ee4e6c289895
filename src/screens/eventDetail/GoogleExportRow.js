export default function GoogleExportRow() {
  return null;
}
