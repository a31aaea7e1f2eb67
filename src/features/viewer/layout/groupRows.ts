import type { TextRange } from '../../../engine/analysis/TextChunk';
import type { BlockContent, TextSpan } from './DocumentBlock';

/** In dp. Mounting a block of this height fits in a few frames. */
const BLOCK_HEIGHT = 480;
const LINE_HEIGHT = 22;
const PROSE_LINE_LENGTH = 45;

export const GRID_ROW_HEIGHT = 41;

interface RowGroup<Row> extends TextRange {
  readonly rows: readonly Row[];
  readonly estimatedHeight: number;
}

/** Cuts `content` into the parts that become blocks. */
export function groupRows(content: BlockContent): (BlockContent & Omit<RowGroup<never>, 'rows'>)[] {
  switch (content.kind) {
    case 'prose':
      return groupByHeight(content.rows, estimateProseHeight).map((group) => ({
        ...content,
        ...group,
      }));
    case 'notes':
      return groupByHeight(content.rows, estimateProseHeight).map((group) => ({
        ...content,
        ...group,
      }));
    case 'code':
      return groupByHeight(content.rows, () => LINE_HEIGHT).map((group) => ({
        ...content,
        ...group,
      }));
    case 'grid':
      return groupByHeight(content.rows, () => GRID_ROW_HEIGHT).map((group) => ({
        ...content,
        ...group,
      }));
  }
}

function estimateProseHeight({ text }: TextSpan): number {
  return Math.max(1, Math.ceil(text.length / PROSE_LINE_LENGTH)) * LINE_HEIGHT;
}

function groupByHeight<Row extends TextRange>(
  rows: readonly Row[],
  estimateHeight: (row: Row) => number,
): RowGroup<Row>[] {
  const groups: { start: number; end: number; rows: Row[]; estimatedHeight: number }[] = [];
  for (const row of rows) {
    let group = groups.at(-1);
    if (!group || group.estimatedHeight >= BLOCK_HEIGHT) {
      group = { start: row.start, end: row.end, rows: [], estimatedHeight: 0 };
      groups.push(group);
    }
    group.rows.push(row);
    group.end = row.end;
    group.estimatedHeight += estimateHeight(row);
  }
  return groups;
}
