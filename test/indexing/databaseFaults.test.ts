import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { DatabaseError, type DatabaseProvider } from '../../src/ports/Database';
import { openTestEngine } from '../support/createIndexedEngine';
import { createTestStorage } from '../support/createTestStorage';
import { wrapConnections } from '../support/wrapConnections';
import { searchNames } from './inspectIndex';

/** Once `scheduleFault` is called, fails the database call that follows `callCount` others. */
function createFaultyProvider(provider: DatabaseProvider) {
  let remainingCallCount = Infinity;

  function runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    remainingCallCount -= 1;
    return remainingCallCount === -1
      ? Promise.reject(new DatabaseError('disk-full', 'database or disk is full'))
      : call();
  }

  const databaseProvider = wrapConnections(provider, (database) => ({
    ...database,
    executeScript: (sql) => runCall(() => database.executeScript(sql)),
    runStatement: (sql, parameters) => runCall(() => database.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => runCall(() => database.queryRows(sql, parameters)),
  }));

  return {
    databaseProvider,
    hasInjectedFault: () => remainingCallCount < 0,
    scheduleFault: (callCount: number) => {
      remainingCallCount = callCount;
    },
  };
}

test('after a failure of any one database call of an update, the next update completes it', async () => {
  const storage = createTestStorage({ 'a.txt': 'apple' });
  const { databaseProvider, hasInjectedFault, scheduleFault } = createFaultyProvider(
    storage.services.databaseProvider,
  );
  const engine = await openTestEngine(storage, { services: { databaseProvider } });

  for (let faultIndex = 0; ; faultIndex += 1) {
    const text = `version${faultIndex}`;
    storage.writeFile('a.txt', text, new Date(faultIndex * 1000));
    scheduleFault(faultIndex);
    await runJobToCompletion(engine.indexer, 'update');
    if (!hasInjectedFault()) {
      scheduleFault(Infinity);
      return;
    }

    await runJobToCompletion(engine.indexer, 'update');

    const names = await searchNames(engine, text);
    expect({ faultIndex, names }).toEqual({ faultIndex, names: ['a.txt'] });
  }
});
