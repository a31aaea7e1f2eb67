import { memoize } from 'es-toolkit/function';

import type { TextChunk } from '../../../engine/analysis/TextChunk';
import type { TextLayout } from '../../../engine/extraction/Format';
import { findFormat } from '../../../engine/extraction/formatRegistry';
import { getExtension } from '../../../engine/paths';
import type { DocumentOutline } from '../../../engine/storage/IndexReader';
import { buildCodeRows } from './buildCodeRows';
import { buildGridRows } from './buildGridRows';
import { buildProseRows } from './buildProseRows';
import { startsMidLine, type ChunkContext, type ChunkSource } from './createChunkSource';
import type { BlockContent, GridRow } from './DocumentBlock';
import { measureColumns } from './gridColumns';
import { detectCellSplitter, splitSheetLine, type CellSplitter } from './splitCells';
import { createSpan } from './textSpans';

/** The shortest line that can be hard-wrapped, by extension. A PDF can have narrow columns. */
const MIN_WRAP_COLUMN_COUNTS = new Map([
  ['pdf', 30],
  ...['', 'txt', 'text', 'md', 'markdown', 'rst'].map((extension) => [extension, 50] as const),
]);

/** Per chunk. */
const MAX_SAMPLED_ROW_COUNT = 40;

/** Lays out one chunk. The result does not depend on which chunks were laid out before. */
export type ChunkLayout = (context: ChunkContext) => BlockContent[] | Promise<BlockContent[]>;

export async function chooseChunkLayout(
  fileName: string,
  outline: DocumentOutline,
  source: ChunkSource,
): Promise<ChunkLayout> {
  const layout: TextLayout = findFormat(fileName)?.layout ?? 'prose';
  switch (layout) {
    case 'prose':
      return createProseLayout(MIN_WRAP_COLUMN_COUNTS.get(getExtension(fileName)) ?? null);
    case 'code':
      return layOutCode;
    case 'grid':
      return createGridLayout(outline, source, splitSheetLine);
    case 'delimited': {
      const { chunk } = await source.readChunkAt(0);
      const splitCells = detectCellSplitter(chunk.text);
      return splitCells ? createGridLayout(outline, source, splitCells) : layOutCode;
    }
  }
}

function layOutCode(context: ChunkContext): BlockContent[] {
  return [{ kind: 'code', rows: buildCodeRows(context.chunk, startsMidLine(context)) }];
}

/** A chunk can start mid-sentence, so its first row is laid out with the chunk before it. */
function createProseLayout(minWrapColumnCount: number | null): ChunkLayout {
  function findSecondRowOffset({ text }: TextChunk): number {
    return buildProseRows(createSpan(0, text), minWrapColumnCount)[1]?.start ?? 0;
  }

  return ({ previousChunk, chunk, nextChunk }) => {
    const skippedLength = previousChunk ? findSecondRowOffset(chunk) : 0;
    const appendedText = nextChunk?.text.slice(0, findSecondRowOffset(nextChunk)) ?? '';
    const text = chunk.text.slice(skippedLength) + appendedText;
    const span = createSpan(chunk.startOffset + skippedLength, text);
    return [{ kind: 'prose', rows: buildProseRows(span, minWrapColumnCount) }];
  };
}

/** Evenly spaced, and including the first row. */
function sampleRows(rows: readonly GridRow[]): GridRow[] {
  const filledRows = rows.filter((row) => row.cells.length > 0);
  const step = Math.ceil(filledRows.length / MAX_SAMPLED_ROW_COUNT);
  return filledRows.filter((_row, index) => index % step === 0);
}

function createGridLayout(
  { pages, textLength }: DocumentOutline,
  source: ChunkSource,
  splitCells: CellSplitter,
): ChunkLayout {
  async function readRows(context: ChunkContext, sheetIndex: number) {
    const linePrefix = await source.readLinePrefix(context);
    const sheetStartLine = pages[sheetIndex]?.startLine ?? 1;
    return buildGridRows(context.chunk, { splitCells, sheetStartLine, linePrefix });
  }

  /** Fixed samples decide the widths, so that columns keep them while the sheet scrolls. */
  const readColumns = memoize(async (sheetIndex: number) => {
    const start = pages[sheetIndex]?.startOffset ?? 0;
    const end = pages[sheetIndex + 1]?.startOffset ?? textLength;
    const samples = await Promise.all(
      [start, Math.floor((start + end) / 2), end - 1].map(async (offset) =>
        readRows(await source.readChunkAt(offset), sheetIndex),
      ),
    );
    return measureColumns(samples.flatMap(({ rows }) => sampleRows(rows)));
  });

  return async (context) => {
    const sheetIndex = pages.findIndex((page) => page.pageNumber === context.chunk.pageNumber);
    const [{ rows, notes }, columns] = await Promise.all([
      readRows(context, sheetIndex),
      readColumns(sheetIndex),
    ]);
    return [
      { kind: 'grid', rows, columns },
      { kind: 'notes', rows: notes },
    ];
  };
}
