import type { Database } from '../../ports/Database';
import { QueryError } from '../query/QueryError';
import { isPatternSyntax, MAX_QUERY_LENGTH, type SearchQuery } from '../query/SearchQuery';
import type { CompiledQuery } from './CompiledQuery';
import { compilePatternQuery } from './regex/compilePatternQuery';
import { compileWordQuery } from './words/compileWordQuery';

/**
 * Returns a function that compiles a query or throws `QueryError`. It keeps the latest result,
 * because every row of a result list asks for its hits with the same query.
 */
export function createQueryCompiler(database: Database): (query: SearchQuery) => CompiledQuery {
  let latest: { readonly key: string; readonly compiledQuery: CompiledQuery } | null = null;
  return (query) => {
    const key = JSON.stringify([query.text, query.syntax, query.caseSensitive, query.maxTokenGap]);
    if (latest?.key !== key) {
      latest = { key, compiledQuery: compileQuery(database, query) };
    }
    return latest.compiledQuery;
  };
}

function compileQuery(database: Database, query: SearchQuery): CompiledQuery {
  const { text, syntax } = query;
  if (text.length > MAX_QUERY_LENGTH) {
    throw new QueryError('query-too-long', { offset: MAX_QUERY_LENGTH });
  }
  if (text === '') {
    return compileWordQuery(database, { ...query, syntax: 'simple' });
  }
  return isPatternSyntax(syntax)
    ? compilePatternQuery(database, query)
    : compileWordQuery(database, { ...query, syntax });
}
