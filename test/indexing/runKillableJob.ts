/** A process that runs an update and kills itself at the moment that its argument names. */

import { createDefaultIndexSettings } from '../../src/engine/indexing/IndexSettings';
import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { openEngine } from '../../src/engine/openEngine';
import type { FileSystem } from '../../src/ports/FileSystem';
import { createNodeEngineServices } from '../adapters/createNodeEngineServices';
import { wrapConnections } from '../support/wrapConnections';

export interface KillableJobOptions {
  readonly indexPath: string;
  readonly rootPath: string;
  /** The process dies before this database write call, counted from 1. */
  readonly fatalCallNumber?: number;
  /** The process dies when it reads this file. */
  readonly fatalPath?: string;
}

const options = JSON.parse(process.argv[2] ?? '') as KillableJobOptions;
const services = createNodeEngineServices({ ...options, volumePaths: [options.rootPath] });
let callCount = 0;

function killProcessIf(isFatal: boolean): void {
  if (isFatal) {
    process.kill(process.pid, 'SIGKILL');
  }
}

const fileSystem: FileSystem = {
  ...services.fileSystem,
  readBytes(path, offset, maxLength) {
    killProcessIf(path === options.fatalPath);
    return services.fileSystem.readBytes(path, offset, maxLength);
  },
};

const databaseProvider = wrapConnections(services.databaseProvider, (database) => ({
  ...database,
  executeScript(sql) {
    killProcessIf(++callCount === options.fatalCallNumber);
    return database.executeScript(sql);
  },
  runStatement(sql, parameters) {
    killProcessIf(++callCount === options.fatalCallNumber);
    return database.runStatement(sql, parameters);
  },
}));

async function runUpdate(): Promise<void> {
  const engine = await openEngine({ ...services, fileSystem, databaseProvider });
  await engine.indexer.applySettings(createDefaultIndexSettings([options.rootPath]));
  await runJobToCompletion(engine.indexer, 'update');
  await engine.close();
}

void runUpdate();
