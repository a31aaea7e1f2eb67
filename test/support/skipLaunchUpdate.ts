import type { Runtime } from '../../src/state/RuntimeContext';

/** For `prepareData`. After a cancelled job the app starts none, so none races with the test. */
export async function skipLaunchUpdate({ indexManager }: Runtime): Promise<void> {
  await indexManager.startJob('update');
  await indexManager.cancelJob();
}
