import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createTestSearchSession } from '../../../../test/support/createTestSearchSession';
import type { ResultItem } from '../../../engine/search/SearchEngine';
import { RuntimeContext } from '../../../state/RuntimeContext';
import { useHitCount, useSnippets } from './rowQueries';

test.each([
  { useRowQuery: useHitCount, methodName: 'countHits' },
  { useRowQuery: useSnippets, methodName: 'listSnippets' },
] as const)('$methodName is aborted when its row is recycled', async (row) => {
  const { runtime, searchFor, getResults } = await createTestSearchSession({
    'a.txt': 'apple',
    'b.txt': 'apple',
  });
  await searchFor('ap+le', { syntax: 'regex' });
  const { resultSet, items } = getResults();
  const [firstItem, secondItem] = items as [ResultItem, ResultItem];
  const method = jest
    .spyOn(runtime.engine.searchEngine, row.methodName)
    .mockReturnValue(new Promise<never>(() => undefined));
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { rerender } = await renderHook((item: ResultItem) => row.useRowQuery(resultSet, item), {
    initialProps: firstItem,
    wrapper: ({ children }: { children: ReactNode }) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    ),
  });

  await rerender(secondItem);

  expect(method.mock.calls.map(([, , signal]) => signal?.aborted)).toEqual([true, false]);
});
