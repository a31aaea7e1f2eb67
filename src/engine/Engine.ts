import type { Indexer } from './indexing/Indexer';
import type { SearchEngine } from './search/SearchEngine';
import type { IndexReader } from './storage/IndexReader';

export interface Engine {
  readonly indexer: Indexer;
  readonly indexReader: IndexReader;
  readonly searchEngine: SearchEngine;

  /** Stops a running job, waits for its writes, and closes both connections. */
  close(): Promise<void>;
}
