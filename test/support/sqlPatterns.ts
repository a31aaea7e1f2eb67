/** Patterns that identify the engine's SQL statements, for tests that delay or fail them. */

export const RESULT_PAGE_SQL = /AS results LEFT JOIN files/;

export const CHUNK_READ_SQL = /FROM chunks WHERE id >= \? AND id < \? ORDER BY id LIMIT/;
export const CHUNK_INSERT_SQL = /INSERT INTO chunks\b/;

export const RESULT_INSERT_SQL = /INTO results\b/;

export const RECORD_INSERT_SQL = /INTO records\b/;
