export function createTextRecognizer() {
  return {};
}
