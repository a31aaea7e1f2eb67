/** Indexes a directory of documents, and checks the index against its `expected.jsonl`. */

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import type { Engine } from '../src/engine/Engine';
import { buildQuery } from '../src/engine/query/SearchQuery';
import { DEFAULT_VIEW } from '../src/engine/search/ResultView';
import type { ResultItem, SearchEngine } from '../src/engine/search/SearchEngine';
import { buildIndex } from './support/buildIndex';
import { createTemporaryDirectory } from './support/createTemporaryDirectory';
import { resolveDirectory } from './support/resolveArguments';
import { runCommand, UsageError } from './support/runCommand';
import { runWithEngine } from './support/runWithEngine';

const MIN_PASS_PERCENTAGE = 97;

const expectationSchema = v.object({
  path: v.string(),
  status: v.string(),
  skipReason: v.nullish(v.string(), null),
  matches: v.optional(
    v.array(
      v.object({
        phrase: v.string(),
        feature: v.optional(v.string(), 'text'),
        page: v.nullish(v.number(), null),
      }),
    ),
    [],
  ),
  nonMatches: v.optional(v.array(v.string()), []),
});

type Expectation = v.InferOutput<typeof expectationSchema>;

/** Describes a miss, and is `null` for a check that passed. */
type CheckOutcome = string | null;

async function checkConformance(): Promise<void> {
  const rootPath = resolveDirectory(parseArgs({ allowPositionals: true }).positionals[0]);
  const expectations = readExpectations(join(rootPath, 'expected.jsonl'));
  const indexPath = join(createTemporaryDirectory(), 'index.db');
  let checkCount = 0;
  let passCount = 0;

  await runWithEngine({ indexPath, volumePaths: [rootPath] }, async (engine) => {
    await buildIndex(engine, rootPath);
    for (const expectation of expectations) {
      for await (const miss of checkFile(engine, join(rootPath, expectation.path), expectation)) {
        checkCount += 1;
        if (miss === null) {
          passCount += 1;
        } else {
          console.log(`${expectation.path}: ${miss}`);
        }
      }
    }
  });

  const percentage = (100 * passCount) / checkCount;
  console.log(`${passCount} of ${checkCount} checks passed (${percentage.toFixed(1)}%)`);
  process.exitCode = percentage >= MIN_PASS_PERCENTAGE ? 0 : 1;
}

function readExpectations(path: string): Expectation[] {
  const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n') : [];
  const expectations = lines.flatMap((line, index) => {
    if (line.trim() === '') {
      return [];
    }
    const result = v.safeParse(
      v.pipe(v.string(), v.trim(), v.parseJson(), expectationSchema),
      line,
    );
    if (!result.success) {
      throw new UsageError(`${path}:${index + 1}: ${v.summarize(result.issues)}`);
    }
    return [result.output];
  });
  if (expectations.length === 0) {
    throw new UsageError(`${path} is missing or empty`);
  }
  return expectations;
}

async function* checkFile(
  { indexReader, searchEngine }: Engine,
  path: string,
  expectation: Expectation,
): AsyncIterable<CheckOutcome> {
  const file = await indexReader.findFile(path);
  const actualStatus = file ? formatStatus(file) : 'not scanned';
  const expectedStatus = formatStatus(expectation);
  yield actualStatus === expectedStatus ? null : `is ${actualStatus}, expected ${expectedStatus}`;

  // A result without a snippet matched by its name only.
  for (const { phrase, feature, page } of expectation.matches) {
    const snippet = (await findResult(searchEngine, phrase, path))?.snippet;
    if (!snippet) {
      yield `"${phrase}" (${feature}) is not found`;
    } else if (page !== null && snippet.documentPageNumber !== page) {
      yield `"${phrase}" is on page ${String(snippet.documentPageNumber)}, expected ${page}`;
    } else {
      yield null;
    }
  }
  for (const phrase of expectation.nonMatches) {
    const snippet = (await findResult(searchEngine, phrase, path))?.snippet;
    yield snippet ? `"${phrase}" (markup) is found` : null;
  }
}

function formatStatus({ status, skipReason }: Pick<Expectation, 'status' | 'skipReason'>): string {
  return skipReason === null ? status : `${status} (${skipReason})`;
}

async function findResult(
  searchEngine: SearchEngine,
  phrase: string,
  path: string,
): Promise<ResultItem | undefined> {
  const resultSet = await searchEngine.runSearch(buildQuery(phrase, { syntax: 'phrase' }));
  try {
    for (let pageNumber = 1; ; pageNumber += 1) {
      const items = await resultSet.getPage(DEFAULT_VIEW, pageNumber);
      const result = items.find((item) => item.path === path);
      if (result || items.length === 0) {
        return result;
      }
    }
  } finally {
    await resultSet.release();
  }
}

runCommand(checkConformance);
