import { findBundleViolations } from './findBundleViolations';

test.each([
  'src/engine/Engine.ts',
  'node_modules/react-native/index.js',
  'node_modules/xstate/dev/index.js',
  'node_modules/react-native-webview/index.js',
])('%s may be in the bundle', (path) => {
  expect(findBundleViolations(['index.ts', path])).toEqual([]);
});

test.each([
  'dev/index.ts',
  'tools/cli.ts',
  'test/adapters/remotePort.ts',
  'src/engine/paths.test.ts',
  '\0node:fs',
  'node_modules/buffer/index.js',
  'node_modules/better-sqlite3/lib/index.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/parent/node_modules/react-native-web/dist/index.js',
])('%j in the bundle is a violation', (path) => {
  expect(findBundleViolations(['index.ts', path])).toEqual([expect.stringContaining(path)]);
});

test('a bundle without the entry point is a violation', () => {
  expect(findBundleViolations([])).toEqual([expect.stringContaining('index.ts')]);
});
