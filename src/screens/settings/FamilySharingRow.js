export default function FamilySharingRow() {
  return null;
}
