import Database from 'lucide-react-native/icons/database';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';

import type { IndexJob } from '../../engine/indexing/IndexJob';
import type { IndexStatistics } from '../../engine/storage/IndexReader';
import { useRootNavigation } from '../../state/routes';
import { ListGroup, ListItem } from '../../ui';
import { formatCount, formatNumber, formatSize } from '../../ui/format';

interface CompletionSummaryProps {
  readonly job: IndexJob;
  readonly statistics: IndexStatistics;
}

/** The totals of the whole index. The counters of `job` cover only the files that changed. */
export function CompletionSummary({ job, statistics }: CompletionSummaryProps) {
  const navigation = useRootNavigation();
  const { indexedCount, skippedCount, sizeOnDiskBytes } = statistics;

  const skippedFiles = `${formatCount(skippedCount, 'file')} skipped`;
  return (
    <ListGroup>
      {skippedCount > 0 && (
        <ListItem
          icon={FileX}
          title={skippedCount > job.skippedCount ? `${skippedFiles} in all` : skippedFiles}
          description={`You can still find ${skippedCount === 1 ? 'it' : 'them'} by name`}
          hasChevron
          onPress={() => navigation.navigate('SkippedFiles')}
        />
      )}
      <ListItem
        icon={Database}
        title={`Index uses ${formatSize(sizeOnDiskBytes)}`}
        description={
          indexedCount > job.indexedCount
            ? `Holds the text of ${formatCount(indexedCount, 'file')}`
            : 'Stored only on this phone'
        }
      />
    </ListGroup>
  );
}

export function CancellationSummary({ statistics }: { readonly statistics: IndexStatistics }) {
  const { indexedCount, pendingCount } = statistics;
  if (indexedCount === 0) {
    return null;
  }
  return (
    <ListGroup>
      <ListItem
        icon={FileCheck}
        title={`You can search inside ${formatCount(indexedCount, 'file')}`}
        description={pendingCount > 0 && `${formatNumber(pendingCount)} still to read`}
      />
    </ListGroup>
  );
}
