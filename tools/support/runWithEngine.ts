import type { Engine } from '../../src/engine/Engine';
import { openEngine } from '../../src/engine/openEngine';
import {
  createNodeEngineServices,
  type NodeEngineOptions,
} from '../../test/adapters/createNodeEngineServices';

/** Opens the engine on the Node adapters, and closes it after `task`. */
export async function runWithEngine<Result>(
  options: NodeEngineOptions,
  task: (engine: Engine) => Promise<Result>,
): Promise<Result> {
  const engine = await openEngine(createNodeEngineServices(options));
  try {
    return await task(engine);
  } finally {
    await engine.close();
  }
}
