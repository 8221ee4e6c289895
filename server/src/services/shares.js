import { ApiError } from '../ApiError.js';
import { runTransaction } from '../database.js';
import { endAllMemberships, insertMember, lockToken } from '../queries/members.js';
import { deleteShare, insertShare } from '../queries/shares.js';
import { findMember, requireRole, runShareTransaction } from './access.js';

export function createShare({ pool }, tokenHash, displayName) {
  return runTransaction(pool, async (client) => {
    await lockToken(client, tokenHash);
    const member = await findMember(client, tokenHash);
    if (member?.role === 'owner') return { shareId: member.shareId };
    if (member) throw new ApiError('alreadySharing', 'The token is a member of another share');

    const shareId = await insertShare(client);
    await insertMember(client, { tokenHash, shareId, role: 'owner', displayName });
    return { shareId };
  });
}

export function stopShare({ pool }, tokenHash) {
  return runShareTransaction(pool, tokenHash, async (client, member) => {
    requireRole(member, 'owner');
    await endAllMemberships(client, member.shareId);
    await deleteShare(client, member.shareId);
  });
}
