import { once } from 'node:events';

import { createFaultInjector } from '../../../test/fakes/createFaultInjector';
import {
  createConflictResponder,
  createTestFileOperations,
} from '../../../test/support/createTestFileOperations';
import { SD_CARD } from '../../../test/support/createTestStorage';
import { readFileTree } from '../../../test/support/readFileTree';
import { openTestUserData } from '../../../test/support/openTestUserData';
import { FileOperationError } from '../../ports/FileSystem';
import { createFileOperations } from './createFileOperations';

const SCENARIOS = (['copy', 'move'] as const).flatMap((kind) =>
  ['Target', SD_CARD].flatMap((directory) =>
    [false, true].map((isReplacing) => ({ kind, directory, isReplacing })),
  ),
);

describe.each(SCENARIOS)(
  '$kind to $directory, isReplacing=$isReplacing',
  ({ kind, directory, isReplacing }) => {
    const targetPath = `${directory}/a.txt`;
    const initialTree = { 'a.txt': 'new', ...(isReplacing && { [targetPath]: 'old' }) };
    const copiedTree = { 'a.txt': 'new', [targetPath]: 'new' };
    const completedTree = kind === 'copy' ? copiedTree : { [targetPath]: 'new' };
    const options = { resolveConflict: createConflictResponder('replace') };

    test('a failure of any one call leaves whole files, a true report and a matching index', async () => {
      for (let faultIndex = 0; ; faultIndex += 1) {
        const { overrideFileSystem, hasInjectedFault } = createFaultInjector(faultIndex, () =>
          Promise.reject(new FileOperationError('copy', 'other', targetPath)),
        );
        const { storage, transferFiles, readIndexedTree } = await createTestFileOperations(
          initialTree,
          { overrideFileSystem },
        );

        const result = await transferFiles(kind, ['a.txt'], directory, options).catch(() => null);

        const failedTree =
          result?.failures[0]?.reason === 'source-not-deleted' ? copiedTree : initialTree;
        const expectedTree = result?.failures.length === 0 ? completedTree : failedTree;
        expect({ faultIndex, disk: readFileTree(storage), index: await readIndexedTree() }).toEqual(
          {
            faultIndex,
            disk: expectedTree,
            index: expectedTree,
          },
        );
        if (!hasInjectedFault()) {
          expect(result?.completedCount).toBe(1);
          return;
        }
      }
    });

    test('process death at any one call leaves only whole files after the next launch', async () => {
      for (let faultIndex = 0; ; faultIndex += 1) {
        const { promise: processDeath, suspendForever } = createProcessDeath();
        const { overrideFileSystem, hasInjectedFault } = createFaultInjector(
          faultIndex,
          suspendForever,
        );
        const { storage, indexer, transferFiles } = await createTestFileOperations(initialTree, {
          overrideFileSystem,
        });
        await Promise.race([transferFiles(kind, ['a.txt'], directory, options), processDeath]);

        const { fileSystem } = storage.services;
        const userData = await openTestUserData(storage);
        await createFileOperations({ fileSystem, indexer, userData }).deleteTemporaryFiles();

        expect([initialTree, copiedTree, completedTree]).toContainEqual(readFileTree(storage));
        if (!hasInjectedFault()) {
          return;
        }
      }
    });
  },
);

/** A call that never settles runs no `catch` or `finally` block, as when the process dies. */
function createProcessDeath() {
  const abortController = new AbortController();
  return {
    promise: once(abortController.signal, 'abort'),
    suspendForever: () => new Promise<never>(() => abortController.abort()),
  };
}
