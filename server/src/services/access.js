import { ApiError } from '../ApiError.js';
import { runTransaction } from '../database.js';
import { selectMemberByToken } from '../queries/members.js';
import { lockShareByToken } from '../queries/shares.js';

/** Returns the token's member, or undefined for an unregistered token. Throws if it has ended. */
export async function findMember(database, tokenHash) {
  const member = await selectMemberByToken(database, tokenHash);
  if (member?.shareId === null) {
    throw new ApiError('shareEnded', 'The share was stopped, or this member left or was removed');
  }
  return member;
}

export async function authenticateMember(database, tokenHash) {
  const member = await findMember(database, tokenHash);
  if (!member) throw new ApiError('unknownToken', 'The bearer token is not registered');
  return member;
}

export function requireRole(member, role) {
  if (member.role !== role) {
    throw new ApiError('forbidden', `This operation requires role=${role}, not ${member.role}`);
  }
}

/**
 * Runs `operation(client, member)` in a transaction that holds the lock of the token's share.
 * Every write to a share takes that lock first. The member is read after the lock is granted, so
 * a request that waited behind a removal or a stop fails with `shareEnded`.
 */
export function runShareTransaction(pool, tokenHash, operation) {
  return runTransaction(pool, async (client) => {
    const lockedShareId = await lockShareByToken(client, tokenHash);
    const member = await authenticateMember(client, tokenHash);
    if (member.shareId !== lockedShareId) {
      throw new ApiError('unknownToken', 'The bearer token was registered during this request');
    }
    return operation(client, member);
  });
}
