import { xor } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';

import { FILE_TYPES, type FileType } from '../../../engine/fileTypes';
import type { ResultFilter } from '../../../engine/search/ResultView';
import { useRuntime } from '../../../state/RuntimeContext';
import { useFeatureGate } from '../../../state/useFeatureGate';
import { useVolumes } from '../../../state/useVolumes';
import { ChipRow, FilterChip } from '../../../ui';
import { FILE_TYPE_LABELS } from '../../../ui/format';
import { useSearchSession } from '../SearchSessionContext';
import type { LoadedResults } from '../session/loadResults';
import { listActiveFilters } from './activeFilters';

/** The active filters and a toggle for each file type. Without results, only what can be removed. */
export function FilterChips({ results }: { readonly results: LoadedResults }) {
  const { counts, view } = results;
  const { fileTypes } = view.filter;
  const { changeView } = useSearchSession();
  const { requireFeature } = useFeatureGate('sortAndFilter');
  const { clock } = useRuntime().services;
  const activeFilters = listActiveFilters(view.filter, useVolumes(), clock.getCurrentTimeMs());
  const hasResults = counts.totalCount > 0;

  function changeFilter(changes: Partial<ResultFilter>): void {
    if (requireFeature(counts.totalCount)) {
      void changeView({ filter: { ...view.filter, ...changes } });
    }
  }

  function showAllTypes(): void {
    if (fileTypes.length > 0) {
      changeFilter({ fileTypes: [] });
    }
  }

  return (
    <ChipRow>
      {activeFilters.map(({ label, removal }) => (
        <FilterChip
          key={label}
          variant="removable"
          label={label}
          onPress={() => changeFilter(removal)}
        />
      ))}
      {hasResults && (
        <FilterChip
          label="All"
          count={sum(Object.values(counts.countsByFileType))}
          isSelected={fileTypes.length === 0}
          onPress={showAllTypes}
        />
      )}
      {(hasResults ? listOfferedTypes(results) : fileTypes).map((fileType) => (
        <FilterChip
          key={fileType}
          variant={hasResults ? 'plain' : 'removable'}
          label={FILE_TYPE_LABELS[fileType]}
          count={hasResults ? (counts.countsByFileType[fileType] ?? 0) : undefined}
          isSelected={fileTypes.includes(fileType)}
          onPress={() => changeFilter({ fileTypes: xor(fileTypes, [fileType]) })}
        />
      ))}
    </ChipRow>
  );
}

/** Lists the types that have results or are selected, the most frequent first. */
function listOfferedTypes({ counts, view }: LoadedResults): FileType[] {
  const getCount = (fileType: FileType) => counts.countsByFileType[fileType] ?? 0;
  return FILE_TYPES.filter(
    (fileType) => getCount(fileType) > 0 || view.filter.fileTypes.includes(fileType),
  ).sort((first, second) => getCount(second) - getCount(first));
}
