const ESCAPE = '\x1b';

/** An ECMA-48 control sequence, such as `ESC[31m` for red. */
const ESCAPE_CODE = new RegExp(`${ESCAPE}\\[[0-?]{0,64}[@-~]`, 'g');
const INCOMPLETE_ESCAPE_CODE = new RegExp(`${ESCAPE}(\\[[0-?]{0,64})?$`);

/** Removes a log's terminal codes. Their last letter would join the next word, as in `31mERROR`. */
export async function* removeEscapeCodes(slices: AsyncIterable<string>): AsyncIterable<string> {
  let incompleteCode = '';
  for await (const slice of slices) {
    const text = incompleteCode + slice;
    if (text.includes(ESCAPE)) {
      incompleteCode = INCOMPLETE_ESCAPE_CODE.exec(text)?.[0] ?? '';
      yield text.slice(0, text.length - incompleteCode.length).replace(ESCAPE_CODE, '');
    } else {
      yield text;
    }
  }
}
