import type { Archive } from '../archive/Archive';
import { createTextBuffer, takeLines } from '../createTextBuffer';
import { toSections } from '../toSections';
import { createOdfTextRules } from './createOdfTextRules';
import { createSuperscriptRules } from './createSuperscriptRules';
import { createObjectRules, createOdfExtractor, readObjects, streamContent } from './odfPackage';
import { readMasterPages } from './readMasterPages';

export const extractOdt = createOdfExtractor((archive) => toSections(readDocument(archive)));

async function* readDocument(archive: Archive): AsyncIterable<string> {
  const buffer = createTextBuffer();
  const objectPartNames: string[] = [];
  const rules = {
    ...createOdfTextRules(buffer),
    ...createSuperscriptRules(buffer),
    ...createObjectRules(objectPartNames),
  };
  yield* streamContent(archive, 'office:text', rules, buffer.takeText);
  yield takeLines(buffer);
  yield* readObjects(archive, objectPartNames);
  // Several page styles can have the same header.
  yield* new Set((await readMasterPages(archive)).values());
}
