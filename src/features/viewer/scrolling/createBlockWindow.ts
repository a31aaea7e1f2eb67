/**
 * Holds the consecutive blocks around the viewport, and nothing else of the document.
 *
 * The window slides as the viewport nears one of its ends. The scroll view keeps the visible text in
 * place while that happens, but doing so would cancel a scroll to a target, so the window is
 * fixed from `moveTo` until `finishMove`.
 */

import { sortBy, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../../../engine/ReadonlyStore';
import type { BlockReader } from '../layout/createBlockReader';
import { containsOffset, type DocumentBlock } from '../layout/DocumentBlock';
import {
  findBlockAt,
  findLocation,
  findNearEdge,
  getLocation,
  removeDistantBlocks,
  type DocumentLocation,
  type Edge,
  type MeasuredBlock,
  type Viewport,
} from './windowGeometry';

/** In dp. Moves in quick succession only add blocks, so past this height one replaces them all. */
const MAX_WINDOW_HEIGHT = 12_000;

export interface ScrollTarget {
  /** Differs for each move, also to the same offset. */
  readonly id: number;
  readonly offset: number;
}

export interface WindowContent {
  readonly blocks: readonly DocumentBlock[];
  readonly target: ScrollTarget;
  /** Changes when a move replaces all blocks. */
  readonly generation: number;
  readonly topBlock: DocumentBlock;
}

interface BlockWindowState {
  /** `null`, like `location`, until the first move has loaded. */
  readonly content: WindowContent | null;
  readonly location: DocumentLocation | null;
}

export interface BlockWindow {
  readonly store: ReadonlyStore<BlockWindowState>;
  /** Loads `fillHeight` dp of blocks on both sides of `offset`, and makes it the target. */
  readonly moveTo: (offset: number, fillHeight: number) => void;
  readonly finishMove: (targetId: number) => void;
  readonly setBlockHeight: (block: DocumentBlock, height: number) => void;
  readonly updateViewport: (changes: Partial<Viewport>) => void;
}

export function createBlockWindow(
  readBlock: BlockReader,
  textLength: number,
  onFailure: () => void,
): BlockWindow {
  const store = createStore<BlockWindowState>(() => ({
    content: null,
    location: null,
  }));
  const blockHeights = new WeakMap<DocumentBlock, number>();
  let viewport: Viewport = { scrollY: 0, height: 0, contentHeight: 0 };
  let lastTargetId = 0;
  let isMoving = false;
  let isExtending = false;

  async function readNeighbor(block: DocumentBlock, edge: Edge): Promise<DocumentBlock | null> {
    const offset = edge === 'start' ? block.start - 1 : block.end;
    return offset >= 0 && offset < textLength ? readBlock(offset) : null;
  }

  async function readNeighbors(
    block: DocumentBlock,
    edge: Edge,
    height: number,
  ): Promise<DocumentBlock[]> {
    const neighbor = height > 0 ? await readNeighbor(block, edge) : null;
    return neighbor
      ? [neighbor, ...(await readNeighbors(neighbor, edge, height - neighbor.estimatedHeight))]
      : [];
  }

  async function loadTarget(target: ScrollTarget, fillHeight: number): Promise<void> {
    const block = await readBlock(target.offset);
    const neighbors = await Promise.all([
      readNeighbors(block, 'start', fillHeight),
      readNeighbors(block, 'end', fillHeight),
    ]);
    if (target.id !== lastTargetId) {
      return;
    }
    const { content } = store.getState();
    const blocks = mergeBlocks([block], neighbors.flat());
    store.setState({
      location: getLocation(block, target.offset),
      content:
        content && canScrollTo(content.blocks, target.offset)
          ? { ...content, target, blocks: mergeBlocks(content.blocks, blocks) }
          : { target, blocks, generation: target.id, topBlock: block },
    });
  }

  async function extendWindow(edgeBlock: DocumentBlock, edge: Edge): Promise<void> {
    const targetId = lastTargetId;
    isExtending = true;
    const block = await readNeighbor(edgeBlock, edge);
    isExtending = false;
    const { content } = store.getState();
    if (content && block && targetId === lastTargetId) {
      // A cached block can have been mounted before. Its next layout continues the slide.
      blockHeights.delete(block);
      store.setState({ content: { ...content, blocks: mergeBlocks(content.blocks, [block]) } });
    } else {
      slideWindow();
    }
  }

  function measureBlocks(blocks: readonly DocumentBlock[]): MeasuredBlock[] | null {
    let bottom = 0;
    const measuredBlocks = blocks.map((block) => {
      const top = bottom;
      bottom += blockHeights.get(block) ?? 0;
      return { block, top, bottom };
    });
    return blocks.every((block) => blockHeights.has(block)) ? measuredBlocks : null;
  }

  function slideWindow(): void {
    const { content } = store.getState();
    const measuredBlocks = content && measureBlocks(content.blocks);
    if (!measuredBlocks || isMoving || viewport.height === 0) {
      return;
    }
    const topBlock = findBlockAt(measuredBlocks, viewport.scrollY)?.block ?? content.topBlock;
    const blocks = isExtending ? content.blocks : removeDistantBlocks(measuredBlocks, viewport);
    const isTrimmed = blocks.length < content.blocks.length;
    store.setState({
      location: findLocation(measuredBlocks, viewport, content.target.offset),
      content:
        isTrimmed || topBlock !== content.topBlock ? { ...content, blocks, topBlock } : content,
    });

    const nearEdge = findNearEdge(measuredBlocks, viewport, textLength);
    if (nearEdge && !isExtending) {
      extendWindow(nearEdge.block, nearEdge.edge).catch(onFailure);
    }
  }

  return {
    store,
    moveTo(offset, fillHeight) {
      isMoving = true;
      lastTargetId += 1;
      loadTarget({ id: lastTargetId, offset }, fillHeight).catch(onFailure);
    },
    finishMove(targetId) {
      if (targetId === lastTargetId) {
        isMoving = false;
        slideWindow();
      }
    },
    setBlockHeight(block, height) {
      blockHeights.set(block, height);
      slideWindow();
    },
    updateViewport(changes) {
      viewport = { ...viewport, ...changes };
      slideWindow();
    },
  };
}

function canScrollTo(blocks: readonly DocumentBlock[], offset: number): boolean {
  return (
    blocks.some((block) => containsOffset(block, offset)) &&
    sumBy(blocks, (block) => block.estimatedHeight) < MAX_WINDOW_HEIGHT
  );
}

/** Keeps the identity of `blocks`, which are mounted and measured. */
function mergeBlocks(
  blocks: readonly DocumentBlock[],
  addedBlocks: readonly DocumentBlock[],
): DocumentBlock[] {
  return sortBy(
    uniqBy([...blocks, ...addedBlocks], (block) => block.start),
    ['start'],
  );
}
