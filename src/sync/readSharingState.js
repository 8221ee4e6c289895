import { membershipRepository } from '../database/repositories/membershipRepository';
import { syncRecordRepository } from '../database/repositories/syncRecordRepository';

/** Resolves with the stored part of the sharing slice. */
export async function readSharingState(connection) {
  return {
    membership: await membershipRepository.find(connection),
    ...(await syncRecordRepository.countOutbox(connection)),
  };
}
