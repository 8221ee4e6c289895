export function createBundledAdsService() {
  return {};
}
