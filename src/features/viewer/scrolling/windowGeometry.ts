/** Relates the mounted blocks to the viewport. Lengths are in dp from the top of the first block. */

import { clamp } from 'es-toolkit/math';

import { containsOffset, type DocumentBlock } from '../layout/DocumentBlock';

/** In viewport heights. The difference keeps a block from being loaded and removed in turn. */
const LOAD_DISTANCE = 2;
const REMOVAL_DISTANCE = 3;

export type Edge = 'start' | 'end';

export interface Viewport {
  readonly scrollY: number;
  readonly height: number;
  /** The height of the content when `scrollY` was reported. */
  readonly contentHeight: number;
}

export interface MeasuredBlock {
  readonly block: DocumentBlock;
  readonly top: number;
  readonly bottom: number;
}

export interface DocumentLocation {
  readonly blockKind: DocumentBlock['kind'];
  readonly offset: number;
  readonly pageNumber: number | null;
  readonly lineNumber: number | null;
}

export function getLocation(block: DocumentBlock, offset: number): DocumentLocation {
  const row = block.rows.find((candidate) => containsOffset(candidate, offset));
  const lineNumber = row && 'lineNumber' in row ? row.lineNumber : null;
  return { blockKind: block.kind, offset, pageNumber: block.pageNumber, lineNumber };
}

export function findBlockAt(
  blocks: readonly MeasuredBlock[],
  y: number,
): MeasuredBlock | undefined {
  return blocks.find(({ bottom }) => bottom > y) ?? blocks.at(-1);
}

/** Returns the target while it is in view, the last row at the very end, or else the top row. */
export function findLocation(
  blocks: readonly MeasuredBlock[],
  viewport: Viewport,
  targetOffset: number,
): DocumentLocation | null {
  const target = blocks.find(({ block }) => containsOffset(block, targetOffset));
  if (target && isOffsetInView(target, targetOffset, viewport)) {
    return getLocation(target.block, targetOffset);
  }
  const last = blocks.at(-1);
  if (last && viewport.scrollY + viewport.height >= last.bottom - 1) {
    return getLocation(last.block, last.block.end - 1);
  }
  const first = findBlockAt(blocks, viewport.scrollY);
  return first ? getLocation(first.block, findRowOffset(first, viewport.scrollY)) : null;
}

function isOffsetInView(
  { block, top, bottom }: MeasuredBlock,
  offset: number,
  viewport: Viewport,
): boolean {
  const rowIndex = block.rows.findIndex((row) => containsOffset(row, offset));
  const rowHeight = (bottom - top) / block.rows.length;
  const rowTop = top + rowIndex * rowHeight;
  return rowTop + rowHeight > viewport.scrollY && rowTop < viewport.scrollY + viewport.height;
}

function findRowOffset({ block, top, bottom }: MeasuredBlock, y: number): number {
  const rowIndex = Math.round(((y - top) / (bottom - top)) * block.rows.length);
  return block.rows[clamp(rowIndex, 0, block.rows.length - 1)]?.start ?? block.start;
}

/**
 * Android clamps `scrollY` to shortened content before it subtracts the removed height, so removing
 * more than lies below the viewport would move the text. Returns the height that must lie below it.
 */
function getReservedHeight(
  [first]: readonly MeasuredBlock[],
  { scrollY, height }: Viewport,
): number {
  return first && first.bottom <= scrollY - REMOVAL_DISTANCE * height ? first.bottom : 0;
}

/** Returns the end of the window that needs another block most, with the block that is there now. */
export function findNearEdge(
  blocks: readonly MeasuredBlock[],
  viewport: Viewport,
  textLength: number,
): { edge: Edge; block: DocumentBlock } | null {
  const { scrollY, height } = viewport;
  const [first] = blocks;
  const last = blocks.at(-1);
  if (!first || !last) {
    return null;
  }
  const startDistance = first.block.start > 0 ? scrollY : Infinity;
  const endDistance = last.block.end < textLength ? last.bottom - scrollY - height : Infinity;
  if (startDistance < Math.min(endDistance, LOAD_DISTANCE * height)) {
    return { edge: 'start', block: first.block };
  }
  const minEndDistance = Math.max(LOAD_DISTANCE * height, getReservedHeight(blocks, viewport));
  return endDistance < minEndDistance ? { edge: 'end', block: last.block } : null;
}

export function removeDistantBlocks(
  blocks: readonly MeasuredBlock[],
  viewport: Viewport,
): DocumentBlock[] {
  const { scrollY, height, contentHeight } = viewport;
  // A `scrollY` from before the last change of blocks would select the wrong ones. Each height can
  // be rounded by 1 dp.
  const isViewportCurrent = Math.abs((blocks.at(-1)?.bottom ?? 0) - contentHeight) <= blocks.length;
  if (!isViewportCurrent) {
    return blocks.map(({ block }) => block);
  }
  const maxDistance = REMOVAL_DISTANCE * height;
  const maxTop = scrollY + height + Math.max(maxDistance, getReservedHeight(blocks, viewport));
  const leadingBlocks = blocks.filter(({ top }) => top < maxTop);
  const endDistance = (leadingBlocks.at(-1)?.bottom ?? 0) - scrollY - height;
  return leadingBlocks
    .filter(({ bottom }) => bottom > Math.min(scrollY - maxDistance, endDistance))
    .map(({ block }) => block);
}
