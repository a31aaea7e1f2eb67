/**
 * The schema of the index database.
 *
 * A content is the text of one extraction of one file. It becomes searchable when
 * `files.content_id` points to it, so one UPDATE replaces a file's entry atomically, however many
 * transactions wrote the text. Every search joins through that column.
 *
 * The triggers keep two invariants:
 * - `unlinked_contents` lists each stored content that no file points to, so that text which was
 *   replaced, removed or half written when the process died is found without a scan.
 * - `directories.signature` is NULL unless the directory's rows match the listing that it hashes.
 */

/**
 * A chunk's row ID, in `chunks` and `chunk_index`, is `content_id << CHUNK_SEQUENCE_BITS | sequence`.
 * A content's chunks are one range, and new row IDs ascend, which FTS5 writes fastest.
 */
export const CHUNK_SEQUENCE_BITS = 20;

export function getChunkId(contentId: number, sequence: number): number {
  return contentId * 2 ** CHUNK_SEQUENCE_BITS + sequence;
}

export const INDEX_MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE index_state (
    rules_fingerprint TEXT,
    updated_at_ms INTEGER,
    unmerged_deletion_count INTEGER NOT NULL DEFAULT 0,
    is_merge_required INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO index_state DEFAULT VALUES;

  CREATE TABLE directories (
    id INTEGER PRIMARY KEY,
    path TEXT NOT NULL UNIQUE,
    signature TEXT
  );

  CREATE TABLE files (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    directory_id INTEGER NOT NULL,
    path TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    normalized_name TEXT NOT NULL,
    name_sort_key TEXT NOT NULL,
    extension TEXT NOT NULL,
    file_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    modified_at_ms INTEGER NOT NULL,
    status TEXT NOT NULL,
    skip_reason TEXT,
    content_id INTEGER,
    extractor_version INTEGER,
    indexed_at_ms INTEGER
  );
  CREATE INDEX files_by_directory ON files (directory_id);
  CREATE UNIQUE INDEX files_by_content ON files (content_id) WHERE content_id IS NOT NULL;
  CREATE INDEX files_by_skip_reason ON files (skip_reason) WHERE skip_reason <> 'unsupported type';

  CREATE TABLE extraction_queue (
    file_id INTEGER PRIMARY KEY,
    pool TEXT NOT NULL,
    modified_at_ms INTEGER NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    is_deferred INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX extraction_order
    ON extraction_queue (is_deferred, attempt_count, pool, modified_at_ms DESC);

  CREATE TABLE unlinked_contents (content_id INTEGER PRIMARY KEY);

  CREATE TRIGGER after_content_change AFTER UPDATE OF content_id ON files
  WHEN old.content_id IS NOT new.content_id BEGIN
    DELETE FROM unlinked_contents WHERE content_id = new.content_id;
    INSERT INTO unlinked_contents SELECT old.content_id WHERE old.content_id IS NOT NULL;
  END;

  CREATE TRIGGER after_file_move AFTER UPDATE OF directory_id ON files BEGIN
    UPDATE directories SET signature = NULL WHERE id IN (old.directory_id, new.directory_id);
  END;

  CREATE TRIGGER after_file_delete AFTER DELETE ON files BEGIN
    INSERT INTO unlinked_contents SELECT old.content_id WHERE old.content_id IS NOT NULL;
    DELETE FROM extraction_queue WHERE file_id = old.id;
    UPDATE directories SET signature = NULL WHERE id = old.directory_id;
  END;

  CREATE TABLE contents (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    text_length INTEGER NOT NULL,
    line_count INTEGER NOT NULL,
    chunk_count INTEGER NOT NULL
  );

  CREATE TABLE pages (
    content_id INTEGER NOT NULL,
    page_number INTEGER NOT NULL,
    label TEXT,
    start_offset INTEGER NOT NULL,
    start_line INTEGER NOT NULL,
    PRIMARY KEY (content_id, page_number)
  ) WITHOUT ROWID;

  CREATE TABLE chunks (
    id INTEGER PRIMARY KEY,
    start_offset INTEGER NOT NULL,
    start_line INTEGER NOT NULL,
    page_number INTEGER,
    folded_characters TEXT,
    text TEXT NOT NULL
  );
  CREATE INDEX chunks_cut_inside_word ON chunks (id) WHERE folded_characters IS NULL;

  CREATE VIRTUAL TABLE chunk_index USING fts5 (
    body, boundary, content='', contentless_delete=1, tokenize='ascii'
  );
  INSERT INTO chunk_index (chunk_index, rank)
    VALUES ('automerge', 16), ('crisismerge', 64), ('deletemerge', 0);

  CREATE VIRTUAL TABLE term_instances USING fts5vocab (chunk_index, instance);
  CREATE VIRTUAL TABLE terms USING fts5vocab (chunk_index, row);
  CREATE TABLE term_blocks (last_content_id INTEGER NOT NULL, terms TEXT NOT NULL);
  `,
];
