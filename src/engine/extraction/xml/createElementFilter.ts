/**
 * Returns a function that cuts `elementNames` out of a slice of XML, before saxen spends time on
 * each of their characters. Most of a docx is formatting, so this more than doubles its speed.
 *
 * It is only an optimization, and leaves every doubtful case to the element rules: an element with
 * attributes or another prefix, one that contains its own kind, or one that the slice cuts short.
 */
export function createElementFilter(elementNames: readonly string[]): (xml: string) => string {
  if (elementNames.length === 0) {
    return (xml) => xml;
  }
  const startTagPattern = new RegExp(`<(?:${elementNames.join('|')})>`, 'g');

  return (xml) => {
    // Inside CDATA or a comment, a tag is only text.
    if (xml.includes('<!') || xml.includes(']]>') || xml.includes('-->')) {
      return xml;
    }
    let keptXml = '';
    let position = 0;
    for (let match = startTagPattern.exec(xml); match; match = startTagPattern.exec(xml)) {
      const name = match[0].slice(1, -1);
      const endTag = `</${name}>`;
      const endTagIndex = xml.indexOf(name, startTagPattern.lastIndex) - '</'.length;
      if (endTagIndex > 0 && xml.startsWith(endTag, endTagIndex)) {
        keptXml += xml.slice(position, match.index);
        position = endTagIndex + endTag.length;
        startTagPattern.lastIndex = position;
      }
    }
    return keptXml + xml.slice(position);
  };
}
