import type { StorageVolume } from '../../../ports/FileSystem';
import { describeRoot, findExclusionError, findRootError, summarizeRoots } from './scopeMessages';

const INTERNAL = '/storage/emulated/0';
const UNMOUNTED_CARD = '/storage/1A2B-3C4D';
const VOLUMES: StorageVolume[] = [
  { path: INTERNAL, kind: 'internal', label: '', totalBytes: 3072, freeBytes: 1024 },
];
const SCOPE = { rootPaths: [INTERNAL], excludedPaths: [`${INTERNAL}/Doc`] };

test.each([
  { path: INTERNAL, expected: 'All folders · 2 KB used' },
  { path: `${INTERNAL}/Books`, expected: 'Already part of Internal storage' },
  { path: `${INTERNAL}/Books/.notes`, expected: 'Internal storage/Books' },
  { path: `${INTERNAL}/Doc/Old`, expected: 'Excluded, so it isn’t searched' },
  { path: UNMOUNTED_CARD, expected: 'Not connected · Kept in the index' },
])('the root $path is described as $expected', ({ path, expected }) => {
  expect(describeRoot(path, SCOPE, VOLUMES)).toBe(expected);
});

test.each([
  { rootPaths: [INTERNAL], expected: 'Internal' },
  { rootPaths: [`${INTERNAL}/Books`], expected: 'Books' },
  { rootPaths: [UNMOUNTED_CARD], expected: 'SD card 1A2B-3C4D' },
  { rootPaths: [INTERNAL, UNMOUNTED_CARD], expected: '2 places' },
])('the roots $rootPaths are summarized as $expected', ({ rootPaths, expected }) => {
  expect(summarizeRoots(rootPaths, VOLUMES)).toBe(expected);
});

test.each([
  { path: `${INTERNAL}/Documents`, expected: null },
  { path: INTERNAL, expected: 'Internal storage is already selected' },
  {
    path: `${INTERNAL}/Doc/Old`,
    expected: 'Doc is excluded. Remove it from Excluded folders first.',
  },
])('adding the root $path gives the error $expected', ({ path, expected }) => {
  expect(findRootError(path, SCOPE, VOLUMES)).toBe(expected);
});

test.each([
  { path: `${INTERNAL}/Documents`, expected: null },
  { path: `${INTERNAL}/Doc`, expected: 'Doc is already excluded' },
  { path: `${INTERNAL}/Doc/Old`, expected: 'Old is already excluded, as part of Doc' },
  {
    path: INTERNAL,
    expected:
      'Excluding Internal storage would leave nothing to search. Choose a folder inside it.',
  },
])('excluding $path gives the error $expected', ({ path, expected }) => {
  expect(findExclusionError(path, SCOPE, VOLUMES)).toBe(expected);
});

test('an exclusion can cover a whole root while another root remains', () => {
  const scope = { rootPaths: [`${INTERNAL}/Books`, `${INTERNAL}/Work`], excludedPaths: [] };

  expect(findExclusionError(`${INTERNAL}/Books`, scope, VOLUMES)).toBeNull();
});

test('a directory can be excluded before any root is selected', () => {
  const scope = { rootPaths: [], excludedPaths: [] };

  expect(findExclusionError(`${INTERNAL}/Books`, scope, VOLUMES)).toBeNull();
});
