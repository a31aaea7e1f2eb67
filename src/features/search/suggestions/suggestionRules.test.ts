import { findWordPrefix } from './suggestionRules';

test.each([
  { text: 'dep', expected: { leadingText: '', prefix: 'dep' } },
  { text: 'rent "résu', expected: { leadingText: 'rent "', prefix: 'résu' } },
  { text: 'a OR (дом', expected: { leadingText: 'a OR (', prefix: 'дом' } },
])('the last word of "$text" is completed', ({ text, expected }) => {
  expect(findWordPrefix({ text, syntax: 'logical' })).toEqual(expected);
});

test.each([
  { text: 'd', syntax: 'simple' },
  { text: 'rent ', syntax: 'simple' },
  { text: 'rent NOT', syntax: 'logical' },
  { text: 'oven repair ~12', syntax: 'proximity' },
  { text: 'dep', syntax: 'regex' },
] as const)('"$text" gets no completion in the $syntax syntax', (query) => {
  expect(findWordPrefix(query)).toBeNull();
});
