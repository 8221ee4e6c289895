import { ApiError } from '../ApiError.js';
import { endMembership, selectMembers, updateDisplayName } from '../queries/members.js';
import { requireRole, runShareTransaction } from './access.js';

export function listMembers({ pool }, tokenHash) {
  return runShareTransaction(pool, tokenHash, async (client, caller) => {
    const members = await selectMembers(client, caller.shareId);
    return members.map((member) => ({ ...member, isSelf: member.id === caller.id }));
  });
}

export function setDisplayName({ pool }, tokenHash, displayName) {
  return runShareTransaction(pool, tokenHash, (client, caller) =>
    updateDisplayName(client, caller.id, displayName),
  );
}

export function removeMember({ pool }, tokenHash, memberId) {
  return runShareTransaction(pool, tokenHash, (client, caller) => {
    requireRole(caller, 'owner');
    if (memberId === caller.id) {
      throw new ApiError('forbidden', 'memberId is the owner, who can only stop the share');
    }
    return endMembership(client, caller.shareId, memberId);
  });
}

export function leaveShare({ pool }, tokenHash) {
  return runShareTransaction(pool, tokenHash, (client, caller) => {
    requireRole(caller, 'member');
    return endMembership(client, caller.shareId, caller.id);
  });
}
