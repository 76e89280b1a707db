// The package ships no type declarations.
declare module 'saxen' {
  interface Listeners {
    openTag(name: string, getAttributes: () => Record<string, string>): void;
    closeTag(): void;
    text(escapedText: string): void;
    cdata(text: string): void;
    error(error: Error): void;
  }

  export class Parser {
    on<Name extends keyof Listeners>(
      name: Name,
      listener: Listeners[Name],
    ): this;
    write(chunk: string): this;
    end(): void;
  }
}
