/** Returns the decoded value of an attribute of the element that is being opened. */
export type GetAttribute = (name: string) => string | undefined;

/** What to do with one kind of element. An element without a rule is searched for descendants. */
export interface ElementRule {
  /** If it returns true, the element and its descendants are ignored. */
  readonly isSkipped?: (getAttribute: GetAttribute) => boolean;
  /** If it returns true, the element may be removed before parsing. It pays for frequent ones. */
  readonly isRemovable?: (contentXml: string) => boolean;
  readonly onOpen?: (getAttribute: GetAttribute) => void;
  /** Receives the element's text, and that of descendants that have no `onText` of their own. */
  readonly onText?: (text: string) => void;
  readonly onClose?: () => void;
}

/** Rules by element name, with the prefixes of `namespaces.ts`. */
export type ElementRules = Readonly<Record<string, ElementRule>>;

export const SKIPPED_ELEMENT: ElementRule = { isSkipped: () => true };

export const FORMATTING_ELEMENT: ElementRule = { ...SKIPPED_ELEMENT, isRemovable: () => true };

/** Returns rules that apply `rule` to each of `elementNames`. */
export function shareRule(elementNames: readonly string[], rule: ElementRule): ElementRules {
  return Object.fromEntries(elementNames.map((name) => [name, rule]));
}

/** Parses an `xsd:boolean`. */
export function parseBoolean(value: string | undefined, defaultValue: boolean): boolean {
  return value === undefined ? defaultValue : value === '1' || value === 'true';
}
