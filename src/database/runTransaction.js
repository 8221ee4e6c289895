/**
 * Runs `operation` in one transaction and resolves with its result.
 *
 * On a full disk SQLite rolls back by itself. expo-sqlite's `withTransactionAsync` then rejects
 * with the failure of its own ROLLBACK and hides the cause, so this function is used instead.
 */
export async function runTransaction(connection, operation) {
  await connection.execAsync('BEGIN');
  try {
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
