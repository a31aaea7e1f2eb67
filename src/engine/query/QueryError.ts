export type QueryErrorCode =
  | 'query-too-long'
  | 'nesting-too-deep'
  | 'missing-operand'
  | 'missing-closing-parenthesis'
  | 'missing-opening-parenthesis'
  | 'missing-closing-quote'
  | 'invalid-token-gap'
  | 'invalid-regex';

/** The cause of an `invalid-regex` error. */
export type RegexErrorReason =
  | 'missing-closing-bracket'
  | 'missing-closing-parenthesis'
  | 'missing-opening-parenthesis'
  | 'invalid-range'
  | 'invalid-escape'
  | 'invalid-repetition'
  | 'lookaround'
  | 'backreference'
  | 'too-complex'
  | 'other';

export interface QueryErrorDetails {
  /** The offset in the query text at which the fault starts. */
  readonly offset?: number;
  /** The query text at fault, such as the operator that lacks an operand. */
  readonly fragment?: string;
  /** For `missing-operand`: the side of `fragment` on which the operand is missing. */
  readonly side?: 'before' | 'after';
  readonly regexReason?: RegexErrorReason;
}

export class QueryError extends Error {
  override readonly name = 'QueryError';
  readonly code: QueryErrorCode;
  readonly details: QueryErrorDetails;

  constructor(code: QueryErrorCode, details: QueryErrorDetails = {}) {
    super(`Invalid query: code=${code}, details=${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}
