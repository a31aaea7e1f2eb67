import {
  getDatabaseErrorCode,
  getDocumentReadErrorCode,
  getFileErrorCode,
  getShareErrorCode,
} from './nativeErrors';

test.each([
  { error: { code: 'disk-full' }, expectedCode: 'disk-full' },
  { error: { code: 'cross-volume' }, expectedCode: 'cross-volume' },
  { error: { code: 'ERR_UNEXPECTED' }, expectedCode: 'other' },
  { error: null, expectedCode: 'other' },
])('the file error code of $error is $expectedCode', ({ error, expectedCode }) => {
  expect(getFileErrorCode(error)).toBe(expectedCode);
});

test.each([
  { error: { code: 'encrypted' }, expectedCode: 'encrypted' },
  { error: { code: 'corrupt' }, expectedCode: 'corrupt' },
  { error: { code: 'ERR_UNEXPECTED' }, expectedCode: 'unreadable' },
])('the document error code of $error is $expectedCode', ({ error, expectedCode }) => {
  expect(getDocumentReadErrorCode(error)).toBe(expectedCode);
});

test.each([
  { error: { code: 'no-handler' }, expectedCode: 'no-handler' },
  { error: { code: 'too-many-files' }, expectedCode: 'too-many-files' },
  { error: { code: 'ERR_UNEXPECTED' }, expectedCode: 'other' },
])('the share error code of $error is $expectedCode', ({ error, expectedCode }) => {
  expect(getShareErrorCode(error)).toBe(expectedCode);
});

test.each([
  { message: 'Error code 13: database or disk is full', expectedCode: 'disk-full' },
  { message: 'database or disk is full', expectedCode: 'disk-full' },
  {
    message: 'Call rejected.\n→ Caused by: Error code 13: database or disk is full',
    expectedCode: 'disk-full',
  },
  { message: 'Error code 11: vtable constructor failed: chunk_index', expectedCode: 'corrupt' },
  { message: 'database disk image is malformed', expectedCode: 'corrupt' },
  { message: 'malformed database schema (files)', expectedCode: 'corrupt' },
  { message: 'Error code 26: file is not a database', expectedCode: 'corrupt' },
  { message: 'file is not a database', expectedCode: 'corrupt' },
  { message: 'malformed JSON', expectedCode: 'other' },
  { message: 'Error code 5: database is locked', expectedCode: 'other' },
])('the database error code of $message is $expectedCode', ({ message, expectedCode }) => {
  expect(getDatabaseErrorCode(new Error(message))).toBe(expectedCode);
});

test('query text quoted in a message does not decide the database error code', () => {
  const error = new Error('Error code 1: no such column: file is not a database');

  expect(getDatabaseErrorCode(error)).toBe('other');
});
