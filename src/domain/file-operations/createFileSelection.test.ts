import type { FileMetadata } from '../../engine/FileMetadata';
import { createFileSelection } from './createFileSelection';

function buildFile(name: string, sizeBytes = 1): FileMetadata {
  return { path: `/storage/${name}`, name, sizeBytes, modifiedAtMs: 0 };
}

test('toggling a file starts selection mode with that file', () => {
  const selection = createFileSelection();

  selection.toggleFile(buildFile('a', 40));

  expect(selection.store.getState()).toMatchObject({
    isActive: true,
    selectedCount: 1,
    selectedSizeBytes: 40,
  });
});

test('deselecting a file that has grown subtracts the size that was added', () => {
  const selection = createFileSelection();
  selection.toggleFile(buildFile('a', 40));

  selection.toggleFile(buildFile('a', 900));

  expect(selection.store.getState()).toMatchObject({ selectedCount: 0, selectedSizeBytes: 0 });
});

test('a file that is toggled after Select all is left out', async () => {
  const selection = createFileSelection();
  await selection.selectAll(() => Promise.resolve([buildFile('a'), buildFile('b')]));

  selection.toggleFile(buildFile('a'));

  expect(selection.listSelectedFiles()).toEqual([buildFile('b')]);
});

test('Select all counts 100,000 files, and an already selected one once', async () => {
  const files = Array.from({ length: 100_000 }, (_, fileIndex) => buildFile(`${fileIndex}`, 2));
  const selection = createFileSelection();
  selection.toggleFile(buildFile('0', 2));

  await selection.selectAll(() => Promise.resolve(files));

  expect(selection.store.getState().selectedSizeBytes).toBe(200_000);
  expect(selection.listSelectedFiles()).toHaveLength(100_000);
});

test('a Select all that finishes after the exit does not restart selection mode', async () => {
  const selection = createFileSelection();
  selection.start();
  const pendingSelectAll = selection.selectAll(() => Promise.resolve([buildFile('a')]));

  selection.exit();
  await pendingSelectAll;

  expect(selection.store.getState()).toMatchObject({ isActive: false, selectedCount: 0 });
});
