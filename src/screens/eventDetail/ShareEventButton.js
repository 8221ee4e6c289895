export default function ShareEventButton() {
  return null;
}
