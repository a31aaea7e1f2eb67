import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { EMPTY_FILTER, type ResultFilter } from '../../../engine/search/ResultView';
import type { ResultSet } from '../../../engine/search/SearchEngine';
import { useRuntime } from '../../../state/RuntimeContext';
import { BottomSheet, Button } from '../../../ui';
import { formatCount } from '../../../ui/format';
import { FilterFields } from '../filter/FilterFields';
import { createFilterForm, parseFilterForm } from '../filter/filterForm';
import { useSearchSession } from '../SearchSessionContext';
import { useResultViewSheet } from './useResultViewSheet';

export function FilterSheet() {
  const { sheetProps, results } = useResultViewSheet();
  const { changeView } = useSearchSession();
  const { clock } = useRuntime().services;
  const [form, setForm] = useState(() =>
    createFilterForm(results?.view.filter ?? EMPTY_FILTER, clock.getCurrentTimeMs()),
  );
  const { filter, sizeErrors } = parseFilterForm(form);
  const resultCount = useResultCount(results?.resultSet, filter);

  function resetForm(): void {
    setForm(createFilterForm(EMPTY_FILTER, clock.getCurrentTimeMs()));
  }

  function applyFilter(): void {
    if (filter) {
      void changeView({ filter });
      sheetProps.onRequestClose();
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="Filter"
      headerAction={{ label: 'Reset', onPress: resetForm }}
      footer={
        <Button
          size="footer"
          label={resultCount === null ? 'Show files' : `Show ${formatCount(resultCount, 'file')}`}
          isDisabled={filter === null}
          onPress={applyFilter}
        />
      }
    >
      <FilterFields
        form={form}
        sizeErrors={sizeErrors}
        onChange={(changes) => setForm((currentForm) => ({ ...currentForm, ...changes }))}
      />
    </BottomSheet>
  );
}

function useResultCount(resultSet: ResultSet | undefined, filter: ResultFilter | null) {
  const { data: counts } = useQuery({
    queryKey: ['resultCounts', resultSet?.id, filter],
    queryFn: resultSet && filter ? () => resultSet.countResults(filter) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return filter && counts ? counts.totalCount : null;
}
