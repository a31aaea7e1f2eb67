import Database from 'lucide-react-native/icons/database';
import FileX from 'lucide-react-native/icons/file-x';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { IndexJob } from '../../engine/indexing/IndexJob';
import type { IndexStatistics } from '../../engine/storage/IndexReader';
import { useRootNavigation } from '../../state/routes';
import { ListGroup, ListItem } from '../../ui';
import { formatCount, formatSize } from '../../ui/format';

interface JobSummaryProps {
  readonly job: IndexJob;
  readonly statistics: IndexStatistics;
}

/** The state of the whole index after a completed job. */
export function JobSummary({ job, statistics }: JobSummaryProps) {
  const navigation = useRootNavigation();
  const { indexedCount, skippedCount, sizeOnDiskBytes } = statistics;

  if (job.scannedCount === 0) {
    return (
      <ListGroup>
        <ListItem
          icon={Smartphone}
          title="Choose where to search"
          description="Add other storage or folders"
          hasChevron
          onPress={() => navigation.navigate('StorageSettings')}
        />
      </ListGroup>
    );
  }

  // An update's counters cover only the files that changed.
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
