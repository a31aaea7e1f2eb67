import type { Indexer } from './indexing/Indexer';
import type { ReadonlyStore } from './ReadonlyStore';
import type { SearchEngine } from './search/SearchEngine';
import type { IndexReader } from './storage/IndexReader';

export interface Engine {
  readonly indexer: Indexer;
  readonly indexReader: IndexReader;
  readonly searchEngine: SearchEngine;

  /** How often a corrupt index was replaced with an empty one, at opening or since. */
  readonly resetCountStore: ReadonlyStore<number>;

  /** Stops a running job, waits for its writes, and closes both connections. */
  close(): Promise<void>;
}
