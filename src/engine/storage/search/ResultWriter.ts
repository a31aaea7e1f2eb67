import type { SqlFragment } from './sql';

export interface FileMatch {
  readonly fileId: number;
  /** The content that was searched; `null` if the file has none. */
  readonly contentId: number | null;
  /** Relevance sorts by it, and then by path. */
  readonly score: number;
  /** The chunk in which the first hit starts, or one shortly before; `null` if unknown or none. */
  readonly firstSequence: number | null;
  /** The exact number of hits in the text, which can be 0; `null` if unknown. */
  readonly hitCount: number | null;
}

/** Fills one result set. Adding a file again replaces its row, and files out of scope are ignored. */
export interface ResultWriter {
  /** An SQL condition on the table `files`, without parameters, that the files in scope satisfy. */
  readonly scopeCondition: string;

  addMatches(matches: readonly FileMatch[]): Promise<void>;

  /** Adds the rows of a SELECT of `file_id`, `content_id`, `score`, `first_sequence`, `hit_count`. */
  addSelection(selection: SqlFragment): Promise<void>;
}
