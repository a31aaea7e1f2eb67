/** The high-level inputs that the OOXML and ODF builders share. */

/** `null` is an empty cell. */
export type CellValue = string | number | null;

export interface Sheet {
  readonly name: string;
  readonly rows: readonly (readonly CellValue[])[];
}

export interface Slide {
  readonly title?: string;
  readonly paragraphs?: readonly string[];
  readonly notes?: string;
}
