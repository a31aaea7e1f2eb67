import { cleanPageText } from './cleanPageText';

test('ligatures become their letters', () => {
  expect(cleanPageText('e\uFB03cient \uFB01le')).toBe('efficient file');
});

test.each([
  { pageText: 'inter\uFFFEnational', expectedText: 'international' },
  { pageText: 'AGREE\uFFFEMENT', expectedText: 'AGREEMENT' },
  { pageText: 'Jean\uFFFEPierre', expectedText: 'Jean-Pierre' },
  { pageText: 'COVID\uFFFE19', expectedText: 'COVID-19' },
])('$expectedText is restored after a hyphen at a line end', ({ pageText, expectedText }) => {
  expect(cleanPageText(pageText)).toBe(expectedText);
});

test.each([
  { pageText: 'r´esum´e', expectedText: 'résumé' },
  { pageText: 'na¨ıve', expectedText: 'naïve' },
  { pageText: 'Fran¸cois va `a la biblioth`eque', expectedText: 'François va à la bibliothèque' },
])('the accents of $pageText join their letters', ({ pageText, expectedText }) => {
  expect(cleanPageText(pageText)).toBe(expectedText);
});

test.each(['it´s, we´ll', 'run `echo`', 'example.com/˜anna', 'l´eau salée'])(
  'the punctuation in %s is not an accent',
  (pageText) => {
    expect(cleanPageText(pageText)).toBe(pageText);
  },
);
