import type { Database } from '../../src/ports/Database';
import type { Services } from '../../src/ports/Services';
import { addCleanup } from './cleanup';
import { wrapConnections } from './wrapConnections';

interface Rule {
  readonly pattern: RegExp;
  readonly beforeCall: () => Promise<void>;
}

/**
 * Delays or fails the SQL statements, and the reads of file paths, that match a pattern. Pass
 * `overrideServices` to `launchApp`.
 */
export function createCallInterceptor() {
  const rules = new Set<Rule>();

  async function runCall<Result>(subject: string, call: () => Promise<Result>): Promise<Result> {
    for (const rule of [...rules].filter(({ pattern }) => pattern.test(subject))) {
      await rule.beforeCall();
    }
    return call();
  }

  function wrapDatabase(database: Database): Database {
    return {
      ...database,
      runStatement: (sql, parameters) => runCall(sql, () => database.runStatement(sql, parameters)),
      queryRows: (sql, parameters) => runCall(sql, () => database.queryRows(sql, parameters)),
    };
  }

  function overrideServices({ databaseProvider, fileSystem }: Services): Partial<Services> {
    return {
      databaseProvider: wrapConnections(databaseProvider, wrapDatabase),
      fileSystem: {
        ...fileSystem,
        readBytes: (path, ...range) => runCall(path, () => fileSystem.readBytes(path, ...range)),
      },
    };
  }

  /** Holds the matching calls until the returned function is called, or the test ends. */
  function holdCalls(pattern: RegExp): () => void {
    let releaseCalls: () => void = () => undefined;
    const released = new Promise<void>((resolve) => {
      releaseCalls = resolve;
    });
    rules.add({ pattern, beforeCall: () => released });
    addCleanup(releaseCalls);
    return releaseCalls;
  }

  function failNextCall(pattern: RegExp, error: Error): void {
    const rule: Rule = {
      pattern,
      beforeCall() {
        rules.delete(rule);
        return Promise.reject(error);
      },
    };
    rules.add(rule);
  }

  return { overrideServices, holdCalls, failNextCall };
}
