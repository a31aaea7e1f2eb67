import { convertHtmlToText } from '../html/convertHtmlToText';
import { convertXhtmlToText } from './convertXhtmlToText';

const OPTIONS = { includesTitle: false };

async function readAsHtml(markup: string): Promise<string> {
  let text = '';
  for await (const lines of convertHtmlToText([markup], OPTIONS)) {
    text += lines;
  }
  return text;
}

test.each([
  { content: 'blocks and inline elements', markup: '<h1>One</h1>\n<P>T<i>wo</i><br/>Three</P>' },
  { content: 'a table', markup: '<table><tr><td>a</td><td>b</td></tr></table>' },
  { content: 'hidden elements', markup: '<title>a</title><script/><ruby>b<rt>c</rt></ruby>' },
  { content: 'HTML entities', markup: '<p>caf&eacute;&nbsp;&amp;&#x1F600;</p>' },
  { content: 'preformatted CDATA', markup: '<pre><![CDATA[a  <b>\nc]]></pre>' },
  { content: 'a form field', markup: '<input value="a &gt; b"/>' },
])('XHTML with $content gives the same text as HTML', async ({ markup }) => {
  const xhtml = `<?xml version="1.0"?><!DOCTYPE html><html>${markup}</html>`;

  expect(await convertXhtmlToText([xhtml], OPTIONS)).toBe(await readAsHtml(xhtml));
});

test.each([
  { fault: 'an unclosed element', markup: '<html>a<br>b</html>' },
  { fault: 'a missing end', markup: '<html><p>a</p>b' },
  { fault: 'text before the root', markup: 'a<html>b</html>' },
  { fault: 'text after the root', markup: '<html>a</html>b' },
  { fault: 'no element', markup: 'a' },
  { fault: 'stray quotes', markup: "<html><p title=it's>a</p><p title=it's>b</p></html>" },
])('markup with $fault is left to the HTML parser', async ({ markup }) => {
  expect(await convertXhtmlToText([markup], OPTIONS)).toBeNull();
});
