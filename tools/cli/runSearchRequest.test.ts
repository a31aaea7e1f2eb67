import * as v from 'valibot';

import { addCleanup } from '../../test/support/cleanup';
import { createIndexedEngine } from '../../test/support/createIndexedEngine';
import { runSearchRequest, searchRequestSchema } from './runSearchRequest';

test('a response is partial if the timeout of a pattern expires before a hit count', async () => {
  const { engine } = await createIndexedEngine({ 'a.txt': 'fox' });
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
  addCleanup(() => timeout.mockRestore());
  const request = v.parse(searchRequestSchema, { text: 'f.x', syntax: 'regex' });

  const response = await runSearchRequest(engine.searchEngine, request);

  expect(response).toMatchObject({ totalCount: 1, isPartial: true, items: [{ hitCount: null }] });
});
