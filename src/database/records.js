import { childRepository } from './repositories/childRepository';
import { eventRepository } from './repositories/eventRepository';
import { googleDeletionRepository } from './repositories/googleDeletionRepository';
import { newsletterRepository } from './repositories/newsletterRepository';
import { supplyRepository } from './repositories/supplyRepository';
import { runTransaction } from './runTransaction';

/**
 * A change set lists whole records to save and to delete. Deleting an event also deletes its
 * supplies, which need not be listed.
 */
export const EMPTY_CHANGES = {
  children: [],
  newsletters: [],
  events: [],
  supplies: [],
  googleDeletions: [],
  deletedChildren: [],
  deletedNewsletters: [],
  deletedEvents: [],
  deletedSupplies: [],
};

export async function readAllRecords(connection) {
  return {
    children: await childRepository.findAll(connection),
    newsletters: await newsletterRepository.findAll(connection),
    events: await eventRepository.findAll(connection),
    supplies: await supplyRepository.findAll(connection),
  };
}

/** Writes a change set, in foreign-key order, inside the caller's transaction. */
export async function writeChanges(connection, changes) {
  await childRepository.saveAll(connection, changes.children);
  await newsletterRepository.saveAll(connection, changes.newsletters);
  await eventRepository.saveAll(connection, changes.events);
  await supplyRepository.saveAll(connection, changes.supplies);
  await googleDeletionRepository.saveAll(connection, changes.googleDeletions);
  await supplyRepository.deleteAll(connection, changes.deletedSupplies);
  await eventRepository.deleteAll(connection, changes.deletedEvents);
  await newsletterRepository.deleteAll(connection, changes.deletedNewsletters);
  await childRepository.deleteAll(connection, changes.deletedChildren);
}

/** Empties every table, and overwrites the deleted content in the database and its log. */
export async function eraseAllRecords(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  await runTransaction(connection, async () => {
    await connection.execAsync('PRAGMA defer_foreign_keys = ON');
    for (const { name } of tables) await connection.execAsync(`DELETE FROM ${name}`);
  });
  await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}
