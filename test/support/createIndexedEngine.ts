import type { Engine } from '../../src/engine/Engine';
import {
  createDefaultIndexSettings,
  type IndexSettings,
} from '../../src/engine/indexing/IndexSettings';
import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { openEngine } from '../../src/engine/openEngine';
import type { EngineServices } from '../../src/ports/Services';
import { addCleanup } from './cleanup';
import { createTestStorage, type FileTree, type TestStorage } from './createTestStorage';

interface TestEngineOptions {
  /** Changes to the default settings, whose root is the internal volume. */
  readonly settings?: Partial<IndexSettings>;
  readonly services?: Partial<EngineServices>;
}

/** Opens the engine on `storage` without running a job, and closes it after the test. */
export async function openTestEngine(
  storage: TestStorage,
  { settings, services }: TestEngineOptions = {},
): Promise<Engine> {
  const engine = await openEngine({ ...storage.services, ...services });
  addCleanup(() => engine.close());
  await engine.indexer.applySettings({
    ...createDefaultIndexSettings([storage.internalPath]),
    ...settings,
  });
  return engine;
}

export async function createIndexedEngine(
  files: FileTree,
  options?: TestEngineOptions,
): Promise<{ engine: Engine; storage: TestStorage }> {
  const storage = createTestStorage(files);
  const engine = await openTestEngine(storage, options);
  const { state, errorCode } = await runJobToCompletion(engine.indexer, 'update');
  if (state !== 'done') {
    throw new Error(`Index job did not complete: state=${state}, errorCode=${String(errorCode)}`);
  }
  return { engine, storage };
}
