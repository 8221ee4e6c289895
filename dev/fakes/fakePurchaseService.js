export function createFakePurchaseService() {
  return {};
}
