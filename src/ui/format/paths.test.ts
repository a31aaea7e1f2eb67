import type { StorageVolume } from '../../ports/FileSystem';
import {
  addDirectionMarks,
  formatDirectoryPath,
  formatFullDirectoryPath,
  shortenPath,
} from './paths';

const VOLUMES: StorageVolume[] = [
  { path: '/storage/emulated/0', kind: 'internal', label: 'Shared', totalBytes: 2, freeBytes: 1 },
  { path: '/storage/1A2B', kind: 'removable', label: 'SD card', totalBytes: 2, freeBytes: 1 },
];

test.each([
  { path: '/storage/emulated/0/Documents/Home', expected: 'Documents/Home' },
  { path: '/storage/emulated/0', expected: 'Internal storage' },
  { path: '/storage/1A2B/Books', expected: 'SD card/Books' },
  { path: '/storage/1A2B', expected: 'SD card' },
  { path: '/storage/1A2B3C/Books', expected: '/storage/1A2B3C/Books' },
])('$path is shown as "$expected"', ({ path, expected }) => {
  expect(formatDirectoryPath(path, VOLUMES)).toBe(expected);
});

test('only the right-to-left segments of a path get direction marks', () => {
  expect(addDirectionMarks('Documents/חוזים/2026')).toBe('Documents/\u200Eחוזים\u200E/2026');
});

test('a full path names the internal volume', () => {
  expect(formatFullDirectoryPath('/storage/emulated/0/Download', VOLUMES)).toBe(
    'Internal storage/Download',
  );
});

test.each([
  { maxLength: 32, expected: 'Documents/Archive/2025/Contracts' },
  { maxLength: 31, expected: '…/Archive/2025/Contracts' },
  { maxLength: 1, expected: '…/Contracts' },
])('a path shortened to $maxLength characters is "$expected"', ({ maxLength, expected }) => {
  expect(shortenPath('Documents/Archive/2025/Contracts', maxLength)).toBe(expected);
});
