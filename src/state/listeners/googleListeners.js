export function startGoogleListeners() {}
