import Parser from 'easysax';
import type {Task} from '../task';
import {createTextDecoder} from './createTextDecoder';
import {ImportError} from './importError';
import {unescapeXml} from './xmlText';

const CHUNK_BYTES = 16 * 1024;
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
  /** `text` is unescaped and trimmed, and empty for an element with children. */
  onCloseElement(
    name: string,
    text: string,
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
  let text = '';
  let parseAttributes: () => Record<string, string> | true;

  function getAttributes(): Record<string, string> {
    const attributes = parseAttributes();
    return attributes === true ? {} : attributes;
  }

  return new Parser({
    autoEntity: false,
    on: {
      openTag(qualifiedName, getTagAttributes) {
        const parentName = currentName;
        ancestorNames.push(parentName);
        currentName = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        isLeaf = true;
        text = '';
        parseAttributes = getTagAttributes;
        handler.onOpenElement(currentName, getAttributes, parentName);
      },
      text(escapedText) {
        if (isLeaf) {
          text += unescapeXml(escapedText);
        }
      },
      cdata(literalText) {
        text += literalText;
      },
      closeTag() {
        const name = currentName as string;
        currentName = ancestorNames.pop();
        handler.onCloseElement(name, isLeaf ? text.trim() : '', currentName);
        isLeaf = false;
      },
      error() {
        throw new ImportError('malformedXml', {element: currentName ?? 'xml'});
      },
    },
  });
}

/** Streams the elements of a document to `handler`, without building a tree. */
export function* readXml(bytes: Uint8Array, handler: XmlHandler): Task<void> {
  const decoder = createTextDecoder(bytes);
  const parser = createParser(handler);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield offset / bytes.length;
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    parser.write(decoder.decode(chunk, {stream: true}));
  }
  try {
    parser.end();
  } catch (error) {
    // After an unclosed quote, the parser waits for more even if the document is whole.
    throw hasRootEndTag(bytes) ? error : new ImportError('truncated');
  }
}
