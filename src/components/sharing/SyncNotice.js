export default function SyncNotice() {
  return null;
}
