import { useQuery } from '@tanstack/react-query';
import { sum } from 'es-toolkit/math';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  EXTRACTION_FAILURES,
  type ExtractionFailure,
} from '../../engine/extraction/ExtractionError';
import { INDEX_QUERY_SCOPE } from '../../state/queryKeys';
import type { RootScreenProps } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import {
  AppText,
  ChipRow,
  ContentPane,
  EmptyState,
  FilterChip,
  gutters,
  Screen,
  spacing,
  TopAppBar,
} from '../../ui';
import { formatNumber, SKIP_REASON_LABELS } from '../../ui/format';
import { LoadFailure } from './skipped/LoadFailure';
import { SkippedFileList } from './skipped/SkippedFileList';

export function SkippedFilesScreen({ navigation }: RootScreenProps<'SkippedFiles'>) {
  const { indexReader } = useRuntime().engine;
  const query = useQuery({
    queryKey: [INDEX_QUERY_SCOPE, 'skippedFileCounts'],
    queryFn: () => indexReader.countSkippedFiles(),
  });

  return (
    <Screen>
      <TopAppBar title="Skipped files" onNavigate={() => navigation.goBack()} />
      {query.data ? (
        <SkippedFiles fileCounts={query.data} />
      ) : (
        <ContentPane>
          {query.isError && <LoadFailure onRetry={() => void query.refetch()} />}
        </ContentPane>
      )}
    </Screen>
  );
}

interface SkippedFilesProps {
  /** Has no key for a failure without files. */
  readonly fileCounts: Partial<Record<ExtractionFailure, number>>;
}

function SkippedFiles({ fileCounts }: SkippedFilesProps) {
  const [requestedFailure, setRequestedFailure] = useState<ExtractionFailure | null>(null);
  const failures = EXTRACTION_FAILURES.filter((failure) => failure in fileCounts);
  // The last file of the requested failure can be deleted or indexed meanwhile.
  const selectedFailure = failures.find((failure) => failure === requestedFailure) ?? null;
  const totalCount = sum(Object.values(fileCounts));

  if (totalCount === 0) {
    return (
      <ContentPane>
        <EmptyState
          icon={Check}
          title="Nothing was skipped"
          message="Files whose text can’t be read, such as scans and locked files, will be listed here."
        />
      </ContentPane>
    );
  }
  return (
    <>
      <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.description}>
        {totalCount === 1
          ? 'The text in this file couldn’t be read. You can still find it by name.'
          : `The text in these ${formatNumber(totalCount)} files couldn’t be read. You can still find them by name.`}
      </AppText>
      <ContentPane style={styles.pane}>
        <ChipRow>
          <FilterChip
            label="All"
            count={totalCount}
            isSelected={selectedFailure === null}
            onPress={() => setRequestedFailure(null)}
          />
          {failures.map((failure) => (
            <FilterChip
              key={failure}
              label={SKIP_REASON_LABELS[failure]}
              count={fileCounts[failure]}
              isSelected={failure === selectedFailure}
              onPress={() => setRequestedFailure(failure === selectedFailure ? null : failure)}
            />
          ))}
        </ChipRow>
        <SkippedFileList key={selectedFailure} failure={selectedFailure} />
      </ContentPane>
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingBottom: spacing.lg, paddingHorizontal: gutters.row },
  pane: { paddingTop: 10 },
});
