/**
 * The schema of the index database.
 *
 * A content is the text of one extraction of one file. It becomes searchable when
 * `files.content_id` points to it, so one UPDATE replaces a file's entry atomically, however many
 * transactions wrote the text. Every search joins through that column.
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
  CREATE TABLE files (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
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
    content_id INTEGER
  );
  CREATE UNIQUE INDEX files_by_content ON files (content_id) WHERE content_id IS NOT NULL;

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
    text TEXT NOT NULL
  );

  CREATE VIRTUAL TABLE chunk_index USING fts5 (
    body, boundary, content='', contentless_delete=1, tokenize='ascii'
  );
  INSERT INTO chunk_index (chunk_index, rank) VALUES ('automerge', 16), ('crisismerge', 64);

  CREATE VIRTUAL TABLE term_instances USING fts5vocab (chunk_index, instance);
  CREATE VIRTUAL TABLE terms USING fts5vocab (chunk_index, row);
  `,
];
