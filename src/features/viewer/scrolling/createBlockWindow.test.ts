import { setImmediate as flushPromises } from 'node:timers/promises';

import type { BlockReader } from '../layout/createBlockReader';
import { createBlockWindow } from './createBlockWindow';

/** A block has this many characters and this many dp, so an offset is also a position. */
const BLOCK_SIZE = 500;
const TEXT_LENGTH = 1_000_000;
const VIEWPORT_HEIGHT = 700;

const readUniformBlock: BlockReader = (offset) => {
  const start = offset - (offset % BLOCK_SIZE);
  const range = { start, end: start + BLOCK_SIZE };
  return Promise.resolve({
    ...range,
    kind: 'prose',
    rows: [{ ...range, text: '', hasGapAfter: false }],
    pageNumber: start / BLOCK_SIZE + 1,
    isPageStart: true,
    estimatedHeight: BLOCK_SIZE,
  });
};

/** Drives a window as a scroll view does. */
async function openWindowAt(initialOffset: number, readBlock = readUniformBlock) {
  const onFailure = jest.fn();
  const blockWindow = createBlockWindow(readBlock, TEXT_LENGTH, onFailure);
  const getContent = () => blockWindow.store.getState().content;
  const getBlocks = () => getContent()?.blocks ?? [];

  async function scrollTo(position: number): Promise<void> {
    let content = null;
    while (content !== getContent()) {
      content = getContent();
      const blocks = getBlocks();
      blocks.forEach((block) => blockWindow.setBlockHeight(block, BLOCK_SIZE));
      blockWindow.updateViewport({
        scrollY: position - (blocks[0]?.start ?? 0),
        height: VIEWPORT_HEIGHT,
        contentHeight: blocks.length * BLOCK_SIZE,
      });
      await flushPromises();
    }
  }

  async function moveTo(offset: number): Promise<void> {
    blockWindow.moveTo(offset, VIEWPORT_HEIGHT);
    await flushPromises();
  }

  await moveTo(initialOffset);
  await scrollTo(initialOffset);
  blockWindow.finishMove(getContent()?.target.id ?? 0);
  await scrollTo(initialOffset);
  return { blockWindow, getContent, getBlocks, scrollTo, moveTo, onFailure };
}

test.each([
  { direction: 'down', step: 300 },
  { direction: 'up', step: -300 },
])('a long scroll $direction always has the viewport covered by a few blocks', async ({ step }) => {
  const { getBlocks, scrollTo } = await openWindowAt(500_000);

  for (let stepCount = 1; stepCount <= 100; stepCount += 1) {
    const position = 500_000 + stepCount * step;
    await scrollTo(position);

    expect(getBlocks()[0]?.start).toBeLessThan(position);
    expect(getBlocks().at(-1)?.end).toBeGreaterThan(position + VIEWPORT_HEIGHT);
    expect(getBlocks().length).toBeLessThanOrEqual(12);
  }
});

test('a scroll offset that was reported for other content removes no block', async () => {
  const { blockWindow, getBlocks } = await openWindowAt(500_000);
  const expectedBlocks = getBlocks();

  blockWindow.updateViewport({ scrollY: 0, contentHeight: BLOCK_SIZE });

  expect(getBlocks()).toEqual(expectedBlocks);
});

test('the location follows the scroll once the target is out of view', async () => {
  const { blockWindow, scrollTo } = await openWindowAt(0);

  await scrollTo(2 * BLOCK_SIZE);

  expect(blockWindow.store.getState().location?.pageNumber).toBe(3);
});

test.each([
  { offset: 900, isExpectedToReplace: false },
  { offset: 900_000, isExpectedToReplace: true },
])(
  'a move from 0 to $offset replaces the blocks: $isExpectedToReplace',
  async ({ offset, isExpectedToReplace }) => {
    const { getContent, moveTo } = await openWindowAt(0);
    const previousGeneration = getContent()?.generation;

    await moveTo(offset);

    expect(getContent()?.generation !== previousGeneration).toBe(isExpectedToReplace);
  },
);

test('the latest move wins over a slower earlier one', async () => {
  const { getContent, moveTo } = await openWindowAt(0, async (offset) => {
    if (offset === 700_000) {
      await flushPromises();
    }
    return readUniformBlock(offset);
  });

  await Promise.all([moveTo(700_000), moveTo(300_000)]);

  expect(getContent()?.target.offset).toBe(300_000);
});

test('a failed read is reported', async () => {
  const { onFailure } = await openWindowAt(0, () => Promise.reject(new Error('Injected failure')));

  expect(onFailure).toHaveBeenCalledTimes(1);
});
