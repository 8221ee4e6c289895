/**
 * Reports whether `candidate` replaces `current`, two versions of one record. The latest
 * `updatedAt` wins and the greater `revisionId` breaks a tie. Both have a fixed ASCII format,
 * so string order gives the same answer on every phone and on the server.
 */
export function isNewerVersion(candidate, current) {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.revisionId > current.revisionId;
}

/**
 * Returns the `updatedAt` of a local edit made at `editTime`, in epoch milliseconds: later than
 * `previousUpdatedAt`, even on a slow clock.
 */
export function createUpdatedAt(previousUpdatedAt, editTime = Date.now()) {
  const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(editTime, earliestTime)).toISOString();
}
