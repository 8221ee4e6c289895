/** `npm run dev` starts the sharing server beside Metro. Browser tests set `mottaServerUrl`. */
export function getDevServerUrl(metroHostname) {
  return globalThis.mottaServerUrl ?? `http://${metroHostname}:3000`;
}
