import type { XmlFilter } from './createXmlWriter';
import type { ElementRules } from './ElementRule';

/**
 * Returns a filter that removes the removable elements of `rules`, if there are any. Most of a
 * docx is formatting, so this more than doubles its speed.
 *
 * It leaves every doubtful case to the rules: an element with attributes or another prefix, one
 * that contains its own kind, or one that the slice cuts short.
 */
export function createFormattingFilter(rules: ElementRules): XmlFilter | undefined {
  const elementNames = Object.keys(rules).filter((name) => rules[name]?.isRemovable);
  if (elementNames.length === 0) {
    return undefined;
  }
  const startTagPattern = new RegExp(`<(?:${elementNames.join('|')})>`, 'g');

  return (xml) => {
    let keptXml = '';
    let position = 0;
    for (let match = startTagPattern.exec(xml); match; match = startTagPattern.exec(xml)) {
      const name = match[0].slice(1, -1);
      const endTag = `</${name}>`;
      const endTagIndex = xml.indexOf(name, startTagPattern.lastIndex) - '</'.length;
      const isWhole = endTagIndex > 0 && xml.startsWith(endTag, endTagIndex);
      if (
        isWhole &&
        rules[name]?.isRemovable?.(xml.slice(startTagPattern.lastIndex, endTagIndex))
      ) {
        keptXml += xml.slice(position, match.index);
        position = endTagIndex + endTag.length;
        startTagPattern.lastIndex = position;
      }
    }
    return keptXml + xml.slice(position);
  };
}
