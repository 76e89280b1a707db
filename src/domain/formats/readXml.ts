import Parser from 'easysax';
import type {Task} from '../task';
import {createTextDecoder} from './createTextDecoder';
import {ImportError} from './importError';
import {escapeXml, unescapeXml} from './xmlText';

const CHUNK_BYTES = 16 * 1024;
const TAG_END_BYTE = '>'.charCodeAt(0);
/** A comment, a declaration or processing instruction, or a start tag's captured name. */
const MARKUP_PATTERN = /<!--[^]*?-->|<[?!][^>]*>|<(?:[\w.-]+:)?([\w.-]+)/g;
const LAST_END_TAG_PATTERN = /<\/(?:[\w.-]+:)?([\w.-]+)\s*>\s*$/;

/** Element names have no namespace prefix. */
export interface XmlHandler {
  /** Attribute values are still escaped: pass those that hold text to `unescapeXml`. */
  onOpenElement(
    name: string,
    getAttributes: () => Partial<Record<string, string>>,
    parentName: string | undefined,
  ): void;
  /** The text is unescaped and trimmed, and empty for an element with children. */
  onCloseElement(
    name: string,
    getText: () => string,
    parentName: string | undefined,
  ): void;
}

/** Absent if `bytes` do not start like an XML document. */
export function readRootElementName(bytes: Uint8Array): string | undefined {
  const head = createTextDecoder(bytes)
    .decode(bytes.subarray(0, CHUNK_BYTES))
    .trimStart();
  if (head.startsWith('<')) {
    for (const [, name] of head.matchAll(MARKUP_PATTERN)) {
      if (name !== undefined) {
        return name;
      }
    }
  }
  return undefined;
}

function hasRootEndTag(bytes: Uint8Array): boolean {
  const tail = createTextDecoder(bytes).decode(bytes.subarray(-CHUNK_BYTES));
  const name = tail.match(LAST_END_TAG_PATTERN)?.[1];
  return name !== undefined && name === readRootElementName(bytes);
}

function createParser(handler: XmlHandler): Parser {
  const ancestorNames: (string | undefined)[] = [];
  let currentName: string | undefined;
  let isLeaf = false;
  let escapedText = '';
  let parseAttributes: () => Record<string, string> | true;

  function getAttributes(): Record<string, string> {
    const attributes = parseAttributes();
    return attributes === true ? {} : attributes;
  }

  function getText(): string {
    return isLeaf ? unescapeXml(escapedText).trim() : '';
  }

  return new Parser({
    autoEntity: false,
    on: {
      openTag(qualifiedName, getTagAttributes) {
        const parentName = currentName;
        ancestorNames.push(parentName);
        currentName = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        isLeaf = true;
        escapedText = '';
        parseAttributes = getTagAttributes;
        handler.onOpenElement(currentName, getAttributes, parentName);
      },
      text(text) {
        if (isLeaf) {
          escapedText += text;
        }
      },
      cdata(text) {
        escapedText += escapeXml(text);
      },
      closeTag() {
        const name = currentName as string;
        currentName = ancestorNames.pop();
        handler.onCloseElement(name, getText, currentName);
        isLeaf = false;
      },
      error() {
        throw new ImportError('malformedXml', {element: currentName ?? 'xml'});
      },
    },
  });
}

/** Ends after a tag if it can, because the parser is slower once it has joined two chunks. */
function sliceChunk(bytes: Uint8Array, offset: number): Uint8Array {
  const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
  const tagEndIndex = chunk.lastIndexOf(TAG_END_BYTE);
  return tagEndIndex === -1 ? chunk : chunk.subarray(0, tagEndIndex + 1);
}

/** Streams the elements of a document to `handler`, without building a tree. */
export function* readXml(bytes: Uint8Array, handler: XmlHandler): Task<void> {
  const decoder = createTextDecoder(bytes);
  const parser = createParser(handler);
  let offset = 0;
  while (offset < bytes.length) {
    yield offset / bytes.length;
    const chunk = sliceChunk(bytes, offset);
    parser.write(decoder.decode(chunk, {stream: true}));
    offset += chunk.length;
  }
  try {
    parser.end();
  } catch (error) {
    // After an unclosed quote, the parser waits for more even if the document is whole.
    throw hasRootEndTag(bytes) ? error : new ImportError('truncated');
  }
}
