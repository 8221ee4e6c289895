export function addSampleNewsletters() {
  return async () => {};
}
