// The package ships no type declarations.
declare module 'easysax' {
  interface Listeners {
    /** `getAttributes` returns `true` for an element without attributes. */
    openTag(
      name: string,
      getAttributes: () => Record<string, string> | true,
    ): void;
    closeTag(): void;
    text(text: string): void;
    cdata(text: string): void;
    error(message: string): void;
  }

  export default class Parser {
    constructor(options: {autoEntity: boolean; on: Listeners});
    write(chunk: string): void;
    end(): void;
  }
}
