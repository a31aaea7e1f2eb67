import type { GridRow } from './DocumentBlock';
import {
  formatColumnName,
  isNumber,
  measureColumns,
  positionCells,
  positionColumns,
} from './gridColumns';
import { createSpan } from './textSpans';

function buildRow(...texts: string[]): GridRow {
  const cells = texts.map((text, columnIndex) => ({ ...createSpan(0, text), columnIndex }));
  return { start: 0, end: 0, lineNumber: 1, isContinuation: false, cells };
}

test.each([
  { columnIndex: 0, expectedName: 'A' },
  { columnIndex: 25, expectedName: 'Z' },
  { columnIndex: 26, expectedName: 'AA' },
  { columnIndex: 16_383, expectedName: 'XFD' },
])('column $columnIndex is named $expectedName', ({ columnIndex, expectedName }) => {
  expect(formatColumnName(columnIndex)).toBe(expectedName);
});

test.each(['12', '-1,850.00', '($40)', '1 200,50 €', '7%', '1.5E-3'])('%s is a number', (text) => {
  expect(isNumber(text)).toBe(true);
});

test.each(['INV-2041', '555-0142', '3 eggs', '-'])('%s is not a number', (text) => {
  expect(isNumber(text)).toBe(false);
});

test('a title row does not widen its column', () => {
  const table = [buildRow('Gull', '12')];

  expect(measureColumns([buildRow('Birds counted at the mill'), ...table])).toEqual(
    measureColumns(table),
  );
});

test('a title extends over the empty cells after it', () => {
  const columnBounds = [
    { left: 0, width: 60 },
    { left: 60, width: 60 },
  ];

  const [title] = positionCells(buildRow('Birds counted at the mill').cells, columnBounds, 1);

  expect(title?.width).toBe(120);
});

test.each([
  { widths: [50, 100], expectedWidths: [100, 200] },
  { widths: [100, 220], expectedWidths: [100, 200] },
  { widths: [220, 220], expectedWidths: [220, 220] },
])(
  'columns of $widths dp take $expectedWidths dp in a 300 dp viewport',
  ({ widths, expectedWidths }) => {
    const columns = widths.map((width) => ({ width, isNumeric: false }));

    const bounds = positionColumns({ columns, rows: [] }, 300, 1);

    expect(bounds.map(({ width }) => width)).toEqual(expectedWidths);
  },
);
