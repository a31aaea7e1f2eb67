/**
 * Applies element rules to a stream of XML. The listeners run once per tag of every document, so
 * they allocate nothing, and attributes are parsed only when a rule asks for one.
 */

import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';

import { ExtractionError } from '../ExtractionError';
import { createFormattingFilter } from './createFormattingFilter';
import { createXmlWriter, type XmlWriter } from './createXmlWriter';
import type { ElementRule, ElementRules } from './ElementRule';
import { PREFIXES_BY_URI } from './namespaces';

const MAX_ELEMENT_DEPTH = 1000;

/** The writer throws if the XML is malformed. */
export function createXmlParser(
  rules: ElementRules,
  filterXml = createFormattingFilter(rules),
): XmlWriter {
  const parser = new Parser().ns(PREFIXES_BY_URI);
  const getElementCount = attachRules(parser, rules);
  return createXmlWriter(parser, getElementCount, filterXml);
}

/** Returns a function that counts the elements opened so far. */
function attachRules(parser: Parser, rules: ElementRules): () => number {
  const rulesByName = new Map(Object.entries(rules));
  /** By depth: the rule of each open element, and the text listener that it replaced. */
  const openRules: (ElementRule | undefined)[] = [];
  const outerTextListeners: ElementRule['onText'][] = [];
  let onText: ElementRule['onText'];
  let elementCount = 0;
  let depth = 0;
  let skippedDepth = Infinity;
  let getAttributes: () => Partial<Record<string, string>>;

  function getAttribute(name: string): string | undefined {
    const attributes = getAttributes();
    // saxen drops the prefix of an attribute whose namespace is also the default one.
    const value = attributes[name] ?? attributes[name.slice(name.indexOf(':') + 1)];
    return value?.includes('&') ? decodeXML(value) : value;
  }

  parser.on('openTag', (name, getTagAttributes) => {
    elementCount += 1;
    depth += 1;
    if (depth > MAX_ELEMENT_DEPTH) {
      throw new ExtractionError('corrupt', `element depth exceeds ${MAX_ELEMENT_DEPTH}`);
    }
    if (depth > skippedDepth) {
      return;
    }
    const rule = rulesByName.get(name);
    openRules[depth] = rule;
    if (!rule) {
      return;
    }
    getAttributes = getTagAttributes;
    if (rule.isSkipped?.(getAttribute)) {
      skippedDepth = depth;
      return;
    }
    outerTextListeners[depth] = onText;
    onText = rule.onText ?? onText;
    rule.onOpen?.(getAttribute);
  });

  parser.on('closeTag', () => {
    if (depth < skippedDepth) {
      const rule = openRules[depth];
      if (rule) {
        onText = outerTextListeners[depth];
        rule.onClose?.();
      }
    } else if (depth === skippedDepth) {
      skippedDepth = Infinity;
    }
    depth -= 1;
  });

  parser.on('text', (text) => {
    if (onText && depth < skippedDepth) {
      onText(text.includes('&') ? decodeXML(text) : text);
    }
  });

  parser.on('cdata', (text) => {
    if (onText && depth < skippedDepth) {
      onText(text);
    }
  });

  return () => elementCount;
}
