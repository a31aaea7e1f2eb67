import { decodeEntry, decodeListing } from './decodeListing';

test('a listing decodes to its entries', () => {
  const listing = decodeListing('listed/file/5/1700000000123/a.txt/directory/4096/7/Photos');

  expect(listing).toEqual({
    kind: 'listed',
    entries: [
      { name: 'a.txt', kind: 'file', sizeBytes: 5, modifiedAtMs: 1_700_000_000_123 },
      { name: 'Photos', kind: 'directory', sizeBytes: 4096, modifiedAtMs: 7 },
    ],
  });
});

test('an empty directory decodes to no entries', () => {
  expect(decodeListing('listed')).toEqual({ kind: 'listed', entries: [] });
});

test('an error code decodes to a failed listing', () => {
  expect(decodeListing('not-found')).toEqual({ kind: 'failed', errorCode: 'not-found' });
});

test('a size above 32 bits is exact', () => {
  expect(decodeEntry('file/5000000001/0/video.mp4').sizeBytes).toBe(5_000_000_001);
});

test.each(['a#b?.txt', '100%20.txt', '📄.txt', 're\u0301sume\u0301', ' a\nb ', 'listed'])(
  'the name %j is unchanged',
  (name) => {
    expect(decodeEntry(`file/0/0/${name}`).name).toBe(name);
  },
);
