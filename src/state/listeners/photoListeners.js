export function startPhotoListeners() {}
