/** A slice is parsed or analyzed in one task, which has to fit in a frame. */
const MAX_SLICE_LENGTH = 8 * 1024;

/** Yields consecutive slices of `text`, and one empty slice if `text` is empty. */
export function* splitText(text: string): Iterable<string> {
  let start = 0;
  do {
    yield text.slice(start, start + MAX_SLICE_LENGTH);
    start += MAX_SLICE_LENGTH;
  } while (start < text.length);
}
