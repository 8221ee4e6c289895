/**
 * Makes the statement at `statementIndex` fail, counting the writes and transaction commands that
 * `connection` runs from now on. The result tells whether that statement was reached.
 */
export function injectWriteFailure(connection, statementIndex, message = 'disk I/O error') {
  const failure = { hasOccurred: false };
  let statementCount = 0;
  for (const method of ['execAsync', 'runAsync']) {
    const runStatement = connection[method];
    connection[method] = async (...parameters) => {
      statementCount += 1;
      if (statementCount - 1 !== statementIndex) return runStatement(...parameters);
      failure.hasOccurred = true;
      throw new Error(message);
    };
  }
  return failure;
}
