export function useSharedListSync() {}
