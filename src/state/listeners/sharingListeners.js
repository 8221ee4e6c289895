export function startSharingListeners() {}
