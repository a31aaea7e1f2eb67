import { findNearEdge, removeDistantBlocks, type MeasuredBlock } from './windowGeometry';

function buildBlocks(heights: readonly number[]): MeasuredBlock[] {
  let bottom = 0;
  return heights.map((estimatedHeight, start) => {
    const top = bottom;
    bottom += estimatedHeight;
    const page = { pageNumber: null, isPageStart: false };
    return {
      top,
      bottom,
      block: { ...page, kind: 'prose', rows: [], start, end: start + 1, estimatedHeight },
    };
  });
}

describe('a distant first block that is taller than the content below the viewport', () => {
  const viewport = { scrollY: 1400, height: 100, contentHeight: 1800 };
  const heights = [1000, 500, 300];

  test('is kept', () => {
    expect(removeDistantBlocks(buildBlocks(heights), viewport)).toHaveLength(3);
  });

  test('makes the window grow at its end', () => {
    expect(findNearEdge(buildBlocks(heights), viewport, 100)?.edge).toBe('end');
  });

  test('is removed once the window has grown', () => {
    const blocks = removeDistantBlocks(buildBlocks([...heights, 400, 400]), {
      ...viewport,
      contentHeight: 2600,
    });

    expect(blocks.map((block) => block.start)).toEqual([1, 2, 3, 4]);
  });
});
