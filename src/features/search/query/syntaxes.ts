import type { QuerySyntax } from '../../../engine/query/SearchQuery';

interface SyntaxHelp {
  readonly description: string;
  readonly example: string;
  readonly tips: readonly { readonly example: string; readonly meaning: string }[];
}

const PATTERN_TIPS = [
  { example: '\\d{4}', meaning: 'Four digits' },
  { example: '\\w+', meaning: 'A word' },
  { example: '.*', meaning: 'Anything on the same line' },
  { example: 'cat|dog', meaning: 'Either one' },
  { example: '^Total', meaning: 'At the start of a line' },
  { example: '\\$5', meaning: 'A symbol as plain text' },
];

export const SYNTAX_HELP: Record<QuerySyntax, SyntaxHelp> = {
  simple: {
    description: 'All of these words',
    example: 'lease deposit',
    tips: [
      { example: '"due date"', meaning: 'These words, in this order' },
      { example: 'insur*', meaning: 'Any word that starts like this' },
    ],
  },
  logical: {
    description: 'AND, OR, NOT, ( )',
    example: 'rent NOT car',
    tips: [
      { example: 'tax AND 2026', meaning: 'Both words' },
      { example: 'bus OR ferry', meaning: 'Either word' },
      { example: 'rent NOT car', meaning: 'The first without the second' },
      { example: '(a OR b) c', meaning: 'Parentheses come first' },
    ],
  },
  phrase: {
    description: 'Exact words, in order',
    example: '"due date"',
    tips: [{ example: 'due date', meaning: 'These words, in this order' }],
  },
  proximity: {
    description: 'Words close by',
    example: 'oven repair ~5',
    tips: [{ example: 'oven door ~3', meaning: 'At most 3 words between them' }],
  },
  regex: { description: 'A text pattern', example: '\\d{3}-\\d{4}', tips: PATTERN_TIPS },
  grep: { description: 'A pattern, line by line', example: '^Total.*', tips: PATTERN_TIPS },
};
