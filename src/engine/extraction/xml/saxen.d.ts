/** The part of saxen's API that we use. The package ships no types. */
declare module 'saxen' {
  export class Parser {
    /** Turns on namespace processing, and renames each listed namespace to its prefix. */
    ns(prefixesByUri: Readonly<Record<string, string>>): this;
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Partial<Record<string, string>>) => void,
    ): this;
    on(event: 'closeTag' | 'text' | 'cdata', listener: (value: string) => void): this;
    on(event: 'error' | 'warn', listener: (error: Error) => void): this;
    /** Without an `error` listener it throws on malformed XML, as does `end`. */
    write(xml: string): this;
    end(): void;
  }
}
