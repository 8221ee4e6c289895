/** Records a handled failure in the device log. `operation` must not contain user text. */
export function logError(operation, error) {
  console.warn(`${operation} failed:`, error);
}
