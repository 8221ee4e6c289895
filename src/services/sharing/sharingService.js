/**
 * One version of one Event or SupplyItem.
 *
 * @typedef {object} Change
 * @property {'event' | 'supply'} type
 * @property {string} id Lowercase UUID.
 * @property {string} updatedAt In the format of `Date.prototype.toISOString`.
 * @property {string} revisionId Lowercase random UUID of this version; see `isNewerVersion`.
 * @property {string | null} deletedAt Set on a tombstone.
 * @property {EventFields | SupplyFields | null} fields Null on a tombstone.
 *
 * @typedef {{ title: string, dueDate: string, time: string | null, note: string,
 *   childName: string | null, childColor: string | null }} EventFields
 * @typedef {{ eventId: string, label: string, checked: boolean, order: number,
 *   checkedAt: string | null }} SupplyFields
 * @typedef {{ id: string, displayName: string | null, role: 'owner' | 'member', isSelf: boolean,
 *   isPending: boolean }} Member
 */

/**
 * A provider of family sharing. An implementation keeps its own credentials in secure storage,
 * holds at most one share, and rejects only with SharingError.
 *
 * @typedef {object} SharingService
 * @property {(profile: { displayName: string }) => Promise<{ shareId: string, code: string | null,
 *   url: string | null, expiresAt: string | null }>} invite Creates the share if none exists, then
 *   an invitation. iCloud presents the system's sharing sheet and returns no code.
 * @property {(invitation: { code?: string, url?: string }, profile: { displayName: string }) =>
 *   Promise<{ shareId: string }>} acceptInvite
 * @property {() => Promise<Member[]>} listMembers
 * @property {(memberId: string) => Promise<void>} removeMember
 * @property {(displayName: string) => Promise<void>} setDisplayName
 * @property {(changes: Change[]) => Promise<{ refused: { type: string, id: string,
 *   reason: 'invalid' | 'recordLimit' }[] }>} push Takes at most MAX_PUSH_CHANGE_COUNT changes. A
 *   version older than the stored one is ignored, not refused. A refusal spares the other changes.
 * @property {(since: string | null) => Promise<{ changes: Change[], cursor: string,
 *   hasMore: boolean }>} pull Returns one page of the current versions of the records that changed
 *   after the opaque cursor `since`, the caller's own included.
 * @property {() => Promise<void>} stop The owner ends the share and a member leaves it. Resolves
 *   if the share has already ended, and clears the credentials.
 * @property {() => Promise<void>} clearCredentials Makes no request.
 */

export const MAX_PUSH_CHANGE_COUNT = 200;
