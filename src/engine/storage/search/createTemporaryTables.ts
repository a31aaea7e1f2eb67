import type { Database } from '../../../ports/Database';

/**
 * Creates the reader's own tables. All searches share them, because SQLite cannot drop a table while
 * another statement of the connection runs.
 */
export function createTemporaryTables(database: Database): Promise<void> {
  return database.executeScript(`
    -- It copies all that sorting and filtering need, so that a job cannot reorder pages.
    CREATE TEMP TABLE IF NOT EXISTS results (
      result_set_id INTEGER NOT NULL,
      file_id INTEGER NOT NULL,
      content_id INTEGER,
      score REAL NOT NULL,
      first_sequence INTEGER,
      hit_count INTEGER,
      path TEXT NOT NULL,
      name TEXT NOT NULL,
      name_sort_key TEXT NOT NULL,
      extension TEXT NOT NULL,
      file_type TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      modified_at_ms INTEGER NOT NULL,
      PRIMARY KEY (result_set_id, file_id)
    ) WITHOUT ROWID;

    -- The files to which a running search within results is limited.
    CREATE TEMP TABLE IF NOT EXISTS search_scopes (
      result_set_id INTEGER NOT NULL,
      file_id INTEGER NOT NULL,
      PRIMARY KEY (result_set_id, file_id)
    ) WITHOUT ROWID;

    -- For a running word search, a row for each text and each name that a leaf can match.
    CREATE TEMP TABLE IF NOT EXISTS leaf_matches (
      id INTEGER PRIMARY KEY,
      search_id INTEGER NOT NULL,
      leaf_index INTEGER NOT NULL,
      file_id INTEGER NOT NULL,
      content_id INTEGER,
      is_confirmed INTEGER NOT NULL,
      matched_name TEXT,
      text_length INTEGER,
      frequency INTEGER,
      hit_count INTEGER,
      first_chunk_id INTEGER,
      candidate_chunk_ids TEXT
    );
  `);
}
