import { getNameSortKey } from './fileNames';

test.each([
  { earlierName: 'ch2.txt', laterName: 'ch10.txt' },
  { earlierName: 'ch002.txt', laterName: 'ch3.txt' },
  { earlierName: 'ch0.txt', laterName: 'ch1.txt' },
  { earlierName: 'v1.9', laterName: 'v1.10' },
  { earlierName: '99999999999999999999', laterName: '100000000000000000000' },
  { earlierName: 'apple', laterName: 'Banana' },
  { earlierName: 'École', laterName: 'ferme' },
])('$earlierName sorts before $laterName', ({ earlierName, laterName }) => {
  expect(getNameSortKey(earlierName) < getNameSortKey(laterName)).toBe(true);
});
