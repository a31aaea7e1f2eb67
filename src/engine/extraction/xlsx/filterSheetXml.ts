/** These patterns match only the spelling that office programs write. The cell rules read any other. */

import type { XmlFilter } from '../xml/createXmlWriter';

const ATTRIBUTE = '(?: (?!xmlns)[\\w:]+="[^"<]*")';

/** A cell without a reference takes its column from the cell before it, which then has to stay. */
const EMPTY_CELL = 'c r="\\w+" s="\\d+"/>(?=<c r="|</row>)';
/** A formula's result is stored beside it. */
const FORMULA = `f${ATTRIBUTE}*(?:/>|>[^<]*</f>)`;
const COLUMN_LAYOUT = `(?:col|mergeCell)${ATTRIBUTE}*/>`;

const UNREAD_ELEMENT = new RegExp(`<(?:${EMPTY_CELL}|${FORMULA}|${COLUMN_LAYOUT})`, 'g');
const FORMATTED_ROW = new RegExp(`<row (r="\\d+")${ATTRIBUTE}+`, 'g');

export const filterSheetXml: XmlFilter = (xml) =>
  xml.replace(UNREAD_ELEMENT, '').replace(FORMATTED_ROW, '<row $1');
