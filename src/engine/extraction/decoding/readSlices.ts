/** Each read is a native round trip, so blocks are large. Each slice is parsed in one task. */
const BLOCK_LENGTH = 512 * 1024;
const SLICE_LENGTH = 8 * 1024;

const MAX_CONTINUATION_BYTE_COUNT = 3;

/** Reads sequentially, and returns fewer than `maxLength` bytes only at the end. */
export type ReadBlock = (offset: number, maxLength: number) => Promise<Uint8Array>;

export interface ByteSlice {
  /** Never ends inside a valid UTF-8 sequence. */
  readonly bytes: Uint8Array;
  /** `bytes`, followed by at least one more slice unless the input ends first. */
  readonly bytesWithLookahead: Uint8Array;
  readonly isLast: boolean;
}

export async function* readSlices(readBlock: ReadBlock): AsyncIterable<ByteSlice> {
  let remainder: Uint8Array = new Uint8Array(0);
  let isAtEnd = false;

  for (let offset = 0; !isAtEnd; offset += BLOCK_LENGTH) {
    const block = await readBlock(offset, BLOCK_LENGTH);
    isAtEnd = block.length < BLOCK_LENGTH;
    remainder = concatenateBytes(remainder, block);

    while (remainder.length > (isAtEnd ? 0 : 2 * SLICE_LENGTH)) {
      const bytes = createView(remainder, 0, findSliceEnd(remainder));
      yield { bytes, bytesWithLookahead: remainder, isLast: bytes.length === remainder.length };
      remainder = createView(remainder, bytes.length, remainder.length);
    }
  }
}

/** On Hermes, `subarray` allocates and clears a buffer of the view's length, and then drops it. */
function createView(bytes: Uint8Array, start: number, end: number): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset + start, end - start);
}

function findSliceEnd(bytes: Uint8Array): number {
  let end = SLICE_LENGTH;
  while (end > SLICE_LENGTH - MAX_CONTINUATION_BYTE_COUNT && isContinuationByte(bytes[end] ?? 0)) {
    end -= 1;
  }
  return Math.min(end, bytes.length);
}

function isContinuationByte(byte: number): boolean {
  return (byte & 0b1100_0000) === 0b1000_0000;
}

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  if (first.length === 0) {
    return second;
  }
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}
