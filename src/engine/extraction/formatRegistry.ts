import type { FileType } from '../fileTypes';
import { getExtension } from '../paths';
import { extractDocx } from './docx/extractDocx';
import { extractEpub } from './epub/extractEpub';
import type { Format } from './Format';
import { extractHtml } from './html/extractHtml';
import { extractOdp } from './odf/extractOdp';
import { extractOds } from './odf/extractOds';
import { extractOdt } from './odf/extractOdt';
import { extractPdf } from './pdf/extractPdf';
import { extractPptx } from './pptx/extractPptx';
import { extractPlainText } from './text/extractPlainText';
import { PLAIN_TEXT_EXTENSIONS, SOURCE_CODE_EXTENSIONS } from './text/textExtensions';
import { extractXlsx } from './xlsx/extractXlsx';

export const FORMATS: readonly Format[] = [
  {
    extensions: PLAIN_TEXT_EXTENSIONS,
    fileType: 'text',
    layout: 'prose',
    pageKind: null,
    extractorVersion: 1,
    extractSections: extractPlainText,
  },
  {
    extensions: SOURCE_CODE_EXTENSIONS,
    fileType: 'code',
    layout: 'code',
    pageKind: null,
    extractorVersion: 1,
    extractSections: extractPlainText,
  },
  {
    extensions: ['csv', 'tsv'],
    fileType: 'excel',
    layout: 'delimited',
    pageKind: null,
    extractorVersion: 1,
    extractSections: extractPlainText,
  },
  {
    extensions: ['html', 'htm', 'xhtml', 'xht', 'shtml'],
    fileType: 'html',
    layout: 'prose',
    pageKind: null,
    extractorVersion: 1,
    extractSections: extractHtml,
  },
  {
    extensions: ['pdf'],
    fileType: 'pdf',
    layout: 'prose',
    pageKind: 'page',
    extractorVersion: 1,
    extractSections: extractPdf,
  },
  {
    extensions: ['docx', 'docm', 'dotx', 'dotm'],
    fileType: 'word',
    layout: 'prose',
    pageKind: null,
    extractorVersion: 1,
    extractSections: extractDocx,
  },
  {
    extensions: ['xlsx', 'xlsm', 'xltx', 'xltm'],
    fileType: 'excel',
    layout: 'grid',
    pageKind: 'sheet',
    extractorVersion: 1,
    extractSections: extractXlsx,
  },
  {
    extensions: ['pptx', 'pptm', 'ppsx', 'ppsm', 'potx', 'potm'],
    fileType: 'powerpoint',
    layout: 'prose',
    pageKind: 'slide',
    extractorVersion: 1,
    extractSections: extractPptx,
  },
  {
    extensions: ['odt', 'ott', 'odm'],
    fileType: 'odt',
    layout: 'prose',
    pageKind: null,
    extractorVersion: 1,
    extractSections: extractOdt,
  },
  {
    extensions: ['ods', 'ots'],
    fileType: 'excel',
    layout: 'grid',
    pageKind: 'sheet',
    extractorVersion: 1,
    extractSections: extractOds,
  },
  {
    extensions: ['odp', 'otp'],
    fileType: 'powerpoint',
    layout: 'prose',
    pageKind: 'slide',
    extractorVersion: 1,
    extractSections: extractOdp,
  },
  {
    extensions: ['epub'],
    fileType: 'epub',
    layout: 'prose',
    pageKind: 'chapter',
    extractorVersion: 1,
    extractSections: extractEpub,
  },
];

const FORMATS_BY_EXTENSION: ReadonlyMap<string, Format> = new Map(
  FORMATS.flatMap((format) => format.extensions.map((extension) => [extension, format])),
);

/** Returns `null` for a file that is found by its name only. */
export function findFormat(fileName: string): Format | null {
  return FORMATS_BY_EXTENSION.get(getExtension(fileName)) ?? null;
}

export function getFileType(fileName: string): FileType {
  return findFormat(fileName)?.fileType ?? 'other';
}
