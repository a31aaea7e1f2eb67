import { getMenuPosition } from './getMenuPosition';

const VIEWPORT = { left: 12, top: 44, right: 400, bottom: 500 };

test.each([
  { placement: 'below the anchor', left: 300, top: 60, expected: { left: 148, top: 108 } },
  {
    placement: 'above an anchor near the bottom',
    left: 300,
    top: 400,
    expected: { left: 148, top: 100 },
  },
  { placement: 'inside the top edge', left: 300, top: 250, expected: { left: 148, top: 44 } },
  { placement: 'inside the left edge', left: 0, top: 60, expected: { left: 12, top: 108 } },
  { placement: 'inside the right edge', left: 364, top: 60, expected: { left: 200, top: 108 } },
])('the menu opens $placement', ({ left, top, expected }) => {
  const anchor = { left, top, right: left + 48, bottom: top + 48 };

  expect(getMenuPosition(anchor, { width: 200, height: 300 }, VIEWPORT)).toEqual(expected);
});
