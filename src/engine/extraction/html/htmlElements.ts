/** How a browser lays out an element by default. Any other element is inline. */
export type ElementLayout = 'hidden' | 'block' | 'preformatted' | 'row' | 'cell' | 'inline-box';

const ELEMENT_NAMES: readonly (readonly [ElementLayout, string])[] = [
  ['hidden', 'script style template datalist iframe noembed noframes'],
  // Ruby readings, and the descriptions inside SVG and MathML.
  ['hidden', 'rp rt rtc desc metadata annotation annotation-xml'],
  // The prefixed SVG and MathML of an EPUB, and the XBRL data of a financial report.
  ['hidden', 'svg:desc svg:style svg:title m:annotation m:annotation-xml ix:header'],
  ['block', 'address article aside blockquote body br caption center dd details dialog dir div'],
  ['block', 'dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr'],
  ['block', 'legend li main menu nav ol optgroup option p search section summary title ul'],
  ['preformatted', 'listing plaintext pre textarea xmp'],
  ['row', 'table tr'],
  ['cell', 'td th'],
  ['inline-box', 'audio button canvas embed img input object select svg text video'],
  ['inline-box', 'math mi mn mo ms mtext m:math m:mi m:mn m:mo m:mtext svg:text'],
];

export const ELEMENT_LAYOUTS: ReadonlyMap<string, ElementLayout> = new Map(
  ELEMENT_NAMES.flatMap(([layout, names]) => names.split(' ').map((name) => [name, layout])),
);
