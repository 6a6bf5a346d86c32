/** The part of saxen's API that is in use. The package has no typings. */
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Partial<Record<string, string>>) => void,
    ): this;
    on(event: 'closeTag', listener: (name: string) => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    /** Like `end`, throws when the XML is malformed. */
    write(xml: string): this;
    end(): void;
  }
}
