import type { Archive } from '../archive/Archive';
import { createTextBuffer, takeLines } from '../createTextBuffer';
import { shareRule, SKIPPED_ELEMENT } from '../xml/ElementRule';
import { parsePart } from '../xml/parsePart';
import { createOdfTextRules } from './createOdfTextRules';

const HEADERS_AND_FOOTERS = ['style:header', 'style:footer'].flatMap((name) => [
  name,
  `${name}-first`,
  `${name}-left`,
]);

const SKIPPED_ELEMENTS = [
  'office:styles',
  'style:handout-master',
  'presentation:notes',
  // In a master page these fields hold a sample value, such as `<number>`.
  'text:page-count',
  'text:page-name',
  'text:page-number',
  'text:sheet-name',
];

/** These frames of a master slide hold prompts, which no slide displays. */
const PROMPT_CLASSES = ['title', 'subtitle', 'outline'];

/** Returns the lines of each master page's headers, footers and shapes, by its name. */
export async function readMasterPages(archive: Archive): Promise<Map<string, string>> {
  const textsByName = new Map<string, string>();
  const buffer = createTextBuffer();
  const textRules = createOdfTextRules(buffer);
  let name = '';
  await parsePart(archive, 'styles.xml', {
    ...textRules,
    ...shareRule(SKIPPED_ELEMENTS, SKIPPED_ELEMENT),
    ...shareRule(HEADERS_AND_FOOTERS, {
      isSkipped: (getAttribute) => getAttribute('style:display') === 'false',
    }),
    ...shareRule(['draw:frame', 'draw:custom-shape'], {
      ...textRules['draw:frame'],
      isSkipped: (getAttribute) =>
        PROMPT_CLASSES.includes(getAttribute('presentation:class') ?? ''),
    }),
    'style:master-page': {
      onOpen(getAttribute) {
        name = getAttribute('style:name') ?? '';
      },
      onClose: () => textsByName.set(name, takeLines(buffer)),
    },
  });
  return textsByName;
}
