import { getParentPath } from '../../../engine/paths';
import type { ResultItem } from '../../../engine/search/SearchEngine';
import type { StorageVolume } from '../../../ports/FileSystem';
import {
  formatCount,
  formatDate,
  formatDirectoryPath,
  formatSize,
  joinDetails,
  SKIP_REASON_LABELS,
} from '../../../ui/format';

interface ResultContext {
  /** `null` while it is being counted. */
  readonly hitCount: number | null;
  readonly volumes: readonly StorageVolume[];
  readonly currentTimeMs: number;
}

/** The texts of a result row, apart from its name and snippets. */
export function describeResult(item: ResultItem, context: ResultContext) {
  return {
    hitLabel: formatHitLabel(item, context.hitCount),
    directory: formatDirectoryPath(getParentPath(item.path), context.volumes),
    details: joinDetails(
      formatSize(item.sizeBytes),
      formatDate(item.modifiedAtMs, context.currentTimeMs),
    ),
    note: formatNameOnlyNote(item),
  };
}

function formatHitLabel(item: ResultItem, hitCount: number | null): string | null {
  if (item.snippet === null) {
    // A query such as `NOT draft` lists files in which nothing matched.
    return item.nameHighlights.length > 0 ? 'Name only' : null;
  }
  return hitCount ? formatCount(hitCount, 'match', 'matches') : null;
}

function formatNameOnlyNote({ contentId, skipReason }: ResultItem): string | null {
  // An unsupported type, such as a photo, has no text whose absence needs a note.
  if (contentId !== null || skipReason === 'unsupported type') {
    return null;
  }
  const reason = skipReason === null ? 'Not read yet' : SKIP_REASON_LABELS[skipReason];
  return `${reason}, so only the name was searched`;
}
