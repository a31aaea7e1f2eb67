import { createTextBuffer, takeLines } from '../createTextBuffer';
import { checkCharacterCount } from '../limits';
import { toSections } from '../toSections';
import { shareRule, type ElementRules } from '../xml/ElementRule';
import { createOdfTextRules, ignoreText } from './createOdfTextRules';
import { createObjectRules, createOdfExtractor, readObjects, streamContent } from './odfPackage';
import { readMasterPages } from './readMasterPages';

/** A presentation declares these texts once, and each slide refers to them by name. */
const DECLARATION_KINDS = ['header', 'footer', 'date-time'];

interface Slide {
  title: string;
  body: string;
  /** The master page's text and the declared texts. */
  readonly inheritedText: string;
  objectPartNames: readonly string[];
}

export const extractOdp = createOdfExtractor(async function* extractSlides(archive) {
  const finishedSlides: Slide[] = [];
  const rules = createSlideRules(finishedSlides, await readMasterPages(archive));
  const batches = streamContent(archive, 'office:presentation', rules, () =>
    finishedSlides.splice(0),
  );
  let pageNumber = 0;
  for await (const slides of batches) {
    for (const { title, body, inheritedText, objectPartNames } of slides) {
      pageNumber += 1;
      yield { text: title + body + inheritedText, pageNumber, pageLabel: title };
      yield* toSections(readObjects(archive, objectPartNames), pageNumber, title);
    }
  }
});

function createSlide(inheritedText: string): Slide {
  return { title: '', body: '', inheritedText, objectPartNames: [] };
}

function createSlideRules(
  finishedSlides: Slide[],
  masterPages: ReadonlyMap<string, string>,
): ElementRules {
  const buffer = createTextBuffer();
  const objectPartNames: string[] = [];
  const declaredTexts = new Map<string, string>();
  let slide = createSlide('');
  let isInTitle = false;

  function flushText(): void {
    slide[isInTitle ? 'title' : 'body'] += takeLines(buffer);
    checkCharacterCount(slide.title.length + slide.body.length);
  }

  return {
    ...createOdfTextRules(buffer),
    ...createObjectRules(objectPartNames),
    ...createDeclarationRules(declaredTexts),
    'draw:page': {
      onOpen(getAttribute) {
        const masterText = masterPages.get(getAttribute('draw:master-page-name') ?? '') ?? '';
        const usedTexts = DECLARATION_KINDS.map(
          (kind) => declaredTexts.get(getAttribute(`presentation:use-${kind}-name`) ?? '') ?? '',
        );
        slide = createSlide(masterText + usedTexts.join(''));
      },
      onClose() {
        flushText();
        slide.objectPartNames = objectPartNames.splice(0);
        finishedSlides.push(slide);
      },
    },
    'draw:frame': {
      onOpen(getAttribute) {
        flushText();
        isInTitle = getAttribute('presentation:class') === 'title';
      },
      onText: ignoreText,
      onClose() {
        flushText();
        isInTitle = false;
      },
    },
  };
}

function createDeclarationRules(declaredTexts: Map<string, string>): ElementRules {
  let name = '';
  return shareRule(
    DECLARATION_KINDS.map((kind) => `presentation:${kind}-decl`),
    {
      onOpen(getAttribute) {
        name = getAttribute('presentation:name') ?? '';
      },
      onText: (text) => declaredTexts.set(name, `${text}\n`),
    },
  );
}
