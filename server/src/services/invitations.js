import { ApiError } from '../ApiError.js';
import { runTransaction } from '../database.js';
import { insertInvitation, markInvitationUsed, selectInvitation } from '../queries/invitations.js';
import { insertMember, lockToken, selectMembers } from '../queries/members.js';
import { lockShareByInvitation } from '../queries/shares.js';
import { generateInvitationCode, hashInvitationCode } from '../secrets.js';
import { findMember, requireRole, runShareTransaction } from './access.js';

async function requireMemberCapacity(client, shareId, maxMemberCount) {
  const members = await selectMembers(client, shareId);
  if (members.length >= maxMemberCount) {
    throw new ApiError('shareFull', `The share has reached MAX_MEMBER_COUNT=${maxMemberCount}`);
  }
}

export function createInvitation({ pool, config }, tokenHash) {
  return runShareTransaction(pool, tokenHash, async (client, member) => {
    requireRole(member, 'owner');
    const { shareId } = member;
    await requireMemberCapacity(client, shareId, config.MAX_MEMBER_COUNT);

    const code = generateInvitationCode();
    const expiresAt = await insertInvitation(client, {
      codeHash: hashInvitationCode(code),
      shareId,
      lifetimeSeconds: config.INVITATION_LIFETIME_SECONDS,
    });
    return { shareId, code, expiresAt: expiresAt.toISOString() };
  });
}

export function acceptInvitation({ pool, config }, tokenHash, { code, displayName }) {
  const codeHash = hashInvitationCode(code);
  return runTransaction(pool, async (client) => {
    await lockToken(client, tokenHash);
    await lockShareByInvitation(client, codeHash);
    const member = await findMember(client, tokenHash);
    const invitation = await selectInvitation(client, codeHash);
    if (!invitation) throw new ApiError('invitationNotFound', 'No invitation has this code');

    const { shareId, acceptedMemberId, isExpired } = invitation;
    const isRetry = member !== undefined && member.id === acceptedMemberId;
    if (isRetry) return { shareId };
    if (acceptedMemberId) throw new ApiError('invitationUsed', 'The code was already accepted');
    if (isExpired) throw new ApiError('invitationExpired', 'The code has expired');
    if (member) throw new ApiError('alreadySharing', 'The token already belongs to a share');
    await requireMemberCapacity(client, shareId, config.MAX_MEMBER_COUNT);

    const memberId = await insertMember(client, {
      tokenHash,
      shareId,
      role: 'member',
      displayName,
    });
    await markInvitationUsed(client, codeHash, memberId);
    return { shareId };
  });
}
