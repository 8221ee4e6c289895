export async function runBackgroundSync() {}
