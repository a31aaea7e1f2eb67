/** The type check accepts Node's and the browser's globals, so it cannot find these errors. */

import { Linter } from 'eslint';
import ts from 'typescript';

import type { BundledSource } from './exportBundle';

/** Beyond ES2022. Add a name only if Hermes, React Native or Expo defines it. */
const AVAILABLE_GLOBALS = [
  '__DEV__',
  'AbortController',
  'AbortSignal',
  'DOMException',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'ErrorUtils',
  'HermesInternal',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'require',
  'setImmediate',
  'setInterval',
  'setTimeout',
  'structuredClone',
];

const MISSING_INTL_CLASSES = ['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'];

const LINT_CONFIG: Linter.Config = {
  languageOptions: {
    ecmaVersion: 2022,
    globals: Object.fromEntries(AVAILABLE_GLOBALS.map((name) => [name, 'readonly'])),
  },
  rules: {
    'no-undef': 'error',
    'no-restricted-globals': ['error', 'Atomics', 'SharedArrayBuffer'],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'RegExp', property: 'escape' },
      ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property })),
    ],
  },
};

/** Returns a message for each use of a global or built-in method that the phone lacks. */
export function findHermesViolations({ path, text }: BundledSource): string[] {
  // Removing the types leaves only the names that are evaluated at run time.
  const { outputText } = ts.transpileModule(text, {
    fileName: path,
    compilerOptions: {
      jsx: ts.JsxEmit.ReactJSX,
      module: ts.ModuleKind.ES2022,
      target: ts.ScriptTarget.ES2022,
      removeComments: true,
    },
  });
  return new Linter()
    .verify(outputText, LINT_CONFIG)
    .map(({ message }) => `Not available on Hermes: path=${path}, cause=${message}`);
}
