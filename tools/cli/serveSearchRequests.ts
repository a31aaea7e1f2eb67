import { createInterface } from 'node:readline';

import * as v from 'valibot';

import { QueryError } from '../../src/engine/query/QueryError';
import type { SearchEngine } from '../../src/engine/search/SearchEngine';
import { runWithEngine } from '../support/runWithEngine';
import { runSearchRequest, searchRequestSchema } from './runSearchRequest';

const requestLineSchema = v.pipe(v.string(), v.trim(), v.parseJson(), searchRequestSchema);

/** Prints one response per line of standard input. An invalid line does not stop later ones. */
export function serveSearchRequests(indexPath: string): Promise<void> {
  return runWithEngine({ indexPath, volumePaths: [] }, async ({ searchEngine }) => {
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      if (line.trim() !== '') {
        console.log(JSON.stringify(await handleRequestLine(searchEngine, line)));
      }
    }
  });
}

async function handleRequestLine(searchEngine: SearchEngine, line: string): Promise<object> {
  const request = v.safeParse(requestLineSchema, line);
  if (!request.success) {
    return { error: 'invalid-request', message: v.summarize(request.issues) };
  }
  try {
    return await runSearchRequest(searchEngine, request.output);
  } catch (error) {
    if (error instanceof QueryError) {
      return { error: error.code };
    }
    throw error;
  }
}
