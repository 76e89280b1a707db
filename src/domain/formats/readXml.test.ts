import fc from 'fast-check';
import {completeTask} from '../task';
import {readRootElementName, readXml} from './readXml';
import {escapeXml} from './xmlText';

function readTexts(content: string | Buffer) {
  const texts = {};
  completeTask(
    readXml(Buffer.from(content), {
      onOpenElement() {},
      onCloseElement: (name, text) => (texts[name] = text),
    }),
  );
  return texts;
}

it.each([
  ['UTF-8 with a byte order mark', Buffer.from('\ufeff<a>Über</a>')],
  ['UTF-16', Buffer.from('\ufeff<a>Über</a>', 'utf16le')],
  [
    'declared ISO-8859-1',
    Buffer.from(
      '<?xml version="1.0" encoding="ISO-8859-1"?><a>Über</a>',
      'latin1',
    ),
  ],
])('decodes %s', (_encoding, bytes) => {
  expect(readTexts(bytes)).toEqual({a: 'Über'});
});

it('keeps a character that spans two chunks', () => {
  const text = '€'.repeat(20_000);

  expect(readTexts(`<a>${text}</a>`)).toEqual({a: text});
});

it.each([
  ['&#128690; &#x1F6B2;', '🚲 🚲'],
  ['&amp;lt;', '&lt;'],
  ['A <![CDATA[&amp; <B>]]>', 'A &amp; <B>'],
])('reads the text %s', (content, expectedText) => {
  expect(readTexts(`<a>${content}</a>`)).toEqual({a: expectedText});
});

it('does not expand an entity of the DTD', () => {
  expect(readTexts('<!DOCTYPE a [<!ENTITY b "text">]><a>&b;</a>')).toEqual({
    a: '&b;',
  });
});

it('reads back any escaped text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({unit: 'grapheme'})), text => {
      expect(readTexts(`<a>${escapeXml(text)}</a>`)).toEqual({a: text.trim()});
    }),
  );
});

it('rejects a document that is cut at any position', () => {
  const text = '<a b="c"><!-- d --><e><![CDATA[f]]></e></a>';

  for (let length = 1; length < text.length; length++) {
    expect(() => readTexts(text.slice(0, length))).toThrow('truncated');
  }
});

it('rejects mismatched tags', () => {
  expect(() => readTexts('<a><b></a>')).toThrow('malformedXml');
});

it.each([
  ['<?xml version="1.0"?><!-- <b> --><ns:gpx>', 'gpx'],
  ['{"text": "<gpx>"}', undefined],
])('finds the root element of %s', (text, expectedName) => {
  expect(readRootElementName(Buffer.from(text))).toBe(expectedName);
});
