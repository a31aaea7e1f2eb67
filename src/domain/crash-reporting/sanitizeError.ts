/**
 * Invariant: no part of an error's message, cause or other properties reaches its report, because
 * each can hold a path, a query or file text. Whatever is not recognized is dropped.
 */

import { takeWhile } from 'es-toolkit/array';

import type { CrashReport } from '../../ports/CrashReporter';

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(?:Error|Exception)$/;

/** Matches `at name (location:line:column)`, `at location:line:column` and `at name (native)`. */
const STACK_FRAME_PATTERN = /^ +at .+(?::\d+:\d+\)?|\(native\))$/;

export function sanitizeError(error: unknown): CrashReport {
  if (!(error instanceof Error)) {
    return { errorType: 'NonErrorValue', stackFrames: [] };
  }
  return {
    errorType: ERROR_TYPE_PATTERN.test(error.name) ? error.name : 'Error',
    stackFrames: listStackFrames(error),
  };
}

function listStackFrames({ message, stack = '' }: Error): string[] {
  // `stack` starts with "Type: message". A line of a message can look like a frame, so the header
  // is removed by its length, not by a pattern.
  const [typeName = ''] = stack.split(/[:\n]/, 1);
  const header = message === '' ? `${typeName}\n` : `${typeName}: ${message}\n`;
  if (!stack.startsWith(header)) {
    return [];
  }

  // Text after the frames, such as an appended cause, can also have lines that look like frames.
  const lines = stack.slice(header.length).split('\n');
  return takeWhile(lines, (line) => STACK_FRAME_PATTERN.test(line)).map((line) => line.trim());
}
