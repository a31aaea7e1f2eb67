import { builtinModules } from 'node:module';

const ENTRY_PATH = 'index.ts';

/** Besides web rendering and the Node adapters' libraries, the npm copies of Node's own modules. */
const FORBIDDEN_PACKAGES = [
  'react-native-web',
  'react-dom',
  'better-sqlite3',
  '@embedpdf/pdfium',
  'yauzl',
  ...builtinModules,
];

/** Returns a message for each of `sourcePaths` that must not be in the release bundle. */
export function findBundleViolations(sourcePaths: readonly string[]): string[] {
  // If the source map's path format changes, no rule below would match.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    return [`Bundle lacks the entry point: path=${ENTRY_PATH}`];
  }
  return sourcePaths
    .filter(isForbidden)
    .map((path) => `Bundle holds a forbidden file: path=${path}`);
}

function isForbidden(path: string): boolean {
  return (
    /^(dev|test|tools)\/|^src\/.*\.test\.tsx?$|\bnode:/.test(path) ||
    FORBIDDEN_PACKAGES.some((name) => path.includes(`node_modules/${name}/`))
  );
}
