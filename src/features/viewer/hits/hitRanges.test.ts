import { range } from 'es-toolkit/math';

import { HIDDEN_CHARACTER } from '../layout/DocumentBlock';
import { createSpan } from '../layout/textSpans';
import { listOccupiedSlots, listOverlappingHits, splitSpanByHits } from './hitRanges';

function buildHits(starts: readonly number[]) {
  return starts.map((start) => ({ start, end: start + 5 }));
}

test('a hit that only touches a range does not overlap it', () => {
  const hits = buildHits([5, 12, 20]);

  expect(listOverlappingHits(hits, { start: 10, end: 20 })).toEqual(buildHits([12]));
});

test('a span shows its part of a hit that starts before it', () => {
  const hit = { start: 95, end: 105 };

  expect(splitSpanByHits(createSpan(100, 'heron waits'), [hit])).toEqual([
    { text: 'heron', hit },
    { text: ' waits' },
  ]);
});

test('hidden characters do not shift a highlight', () => {
  const hit = { start: 3, end: 8 };

  expect(splitSpanByHits(createSpan(0, `A ${HIDDEN_CHARACTER}heron`), [hit])).toEqual([
    { text: 'A ' },
    { text: 'heron', hit },
  ]);
});

test('hits in adjacent slots merge into one run', () => {
  expect(listOccupiedSlots(buildHits([0, 10, 95]), 100, 10)).toEqual([
    { firstSlot: 0, lastSlot: 1 },
    { firstSlot: 9, lastSlot: 9 },
  ]);
});

test('100,000 evenly spread hits give one run', () => {
  const hits = buildHits(range(0, 1_000_000, 10));

  expect(listOccupiedSlots(hits, 1_000_000, 100)).toEqual([{ firstSlot: 0, lastSlot: 99 }]);
});
