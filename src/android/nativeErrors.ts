/** Reads the ports' error codes from the rejections of native modules. */

import { DatabaseError, type DatabaseErrorCode } from '../ports/Database';
import type { DocumentReadErrorCode } from '../ports/DocumentReadError';
import type { FileErrorCode } from '../ports/FileSystem';
import type { ShareErrorCode } from '../ports/ShareClient';

const FILE_ERROR_CODES: readonly FileErrorCode[] = [
  'not-found',
  'permission-denied',
  'disk-full',
  'already-exists',
  'cross-volume',
  'invalid-name',
];

const SQLITE_ERRORS = [
  {
    code: 'corrupt',
    resultCode: 11,
    messagePattern: /is malformed|malformed database|fts5: corrupt/,
  },
  { code: 'disk-full', resultCode: 13, messagePattern: /database or disk is full/ },
  { code: 'corrupt', resultCode: 26, messagePattern: /file is not a database/ },
] as const;

export function toFileErrorCode(nativeCode: unknown): FileErrorCode {
  return FILE_ERROR_CODES.find((code) => code === nativeCode) ?? 'other';
}

export function getFileErrorCode(error: unknown): FileErrorCode {
  return toFileErrorCode(getNativeCode(error));
}

export function getDocumentReadErrorCode(error: unknown): DocumentReadErrorCode {
  const code = getNativeCode(error);
  return code === 'encrypted' || code === 'corrupt' ? code : 'unreadable';
}

export function getShareErrorCode(error: unknown): ShareErrorCode {
  const code = getNativeCode(error);
  return code === 'no-handler' || code === 'too-many-files' ? code : 'other';
}

/**
 * expo-sqlite gives all SQLite errors one `code`, so only the message distinguishes them.
 * A statement's message includes SQLite's result code. A script's has only SQLite's text.
 */
export function getDatabaseErrorCode(error: unknown): DatabaseErrorCode {
  const message = String(error);
  const resultCodeMatch = /Error code (\d+):/.exec(message);
  const sqliteError = SQLITE_ERRORS.find(({ resultCode, messagePattern }) =>
    resultCodeMatch ? resultCode === Number(resultCodeMatch[1]) : messagePattern.test(message),
  );
  return sqliteError?.code ?? 'other';
}

export function throwDatabaseError(error: unknown): never {
  throw new DatabaseError(getDatabaseErrorCode(error), error);
}

export function getNativeCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
