/** The groups of formats whose content can be read, in display order. */
export const READABLE_FILE_TYPES = [
  'pdf',
  'word',
  'excel',
  'powerpoint',
  'epub',
  'odt',
  'html',
  'text',
  'code',
] as const;

export const FILE_TYPES = [...READABLE_FILE_TYPES, 'other'] as const;

export type ReadableFileType = (typeof READABLE_FILE_TYPES)[number];
export type FileType = (typeof FILE_TYPES)[number];
