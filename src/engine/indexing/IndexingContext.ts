import type { WriteQueue } from '../../database/createWriteQueue';
import type { EngineServices } from '../../ports/Services';
import type { ContentStore } from '../storage/createContentStore';
import type { IndexSettings } from './IndexSettings';

/** What the parts of the indexer share. */
export interface IndexingContext {
  readonly services: EngineServices;
  readonly contentStore: ContentStore;
  readonly getWriteQueue: () => WriteQueue;
  readonly getSettings: () => IndexSettings;
}
