/**
 * One transaction on a pipelined connection. A round trip costs the server more than most statements
 * do, so `begin`, `commit` and whatever is deferred travel with their neighbours.
 */
export function openTransaction(client) {
  const { stream } = client.connection;
  const deferred = [];
  let deferredError;

  function query(statement) {
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return client.query(statement);
  }

  function defer(outcome) {
    deferred.push(outcome.catch((error) => (deferredError ??= error)));
  }

  async function commitAfter(work) {
    let connectionError;
    try {
      defer(query('begin'));
      const result = await work();
      transaction.isOpen = false;
      const { command } = await query('commit');
      await Promise.all(deferred);
      if (command !== 'COMMIT')
        throw new Error('A statement failed, so the transaction was rolled back.');
      return result;
    } catch (error) {
      transaction.isOpen = false;
      await query('rollback').catch((failure) => (connectionError = failure));
      // Whatever failed after a deferred statement failed because of it.
      throw deferredError ?? error;
    } finally {
      client.release(connectionError);
    }
  }

  const transaction = { isOpen: true, effects: [], query, defer, commitAfter };
  return transaction;
}
