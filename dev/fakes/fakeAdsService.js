export function createFakeAdsService() {
  return {};
}
