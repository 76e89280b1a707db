import fc from 'fast-check';
import {completeTask} from '../task';
import {readRootElementName, readXml} from './readXml';
import {escapeXml} from './xmlText';

function readTexts(content: string | Buffer) {
  const texts = {};
  completeTask(
    readXml(Buffer.from(content), {
      onOpenElement() {},
      onCloseElement: (name, getText) => (texts[name] = getText()),
    }),
  );
  return texts;
}

function listEvents(content: string) {
  const events = [];
  completeTask(
    readXml(Buffer.from(content), {
      onOpenElement: (name, getAttributes) =>
        events.push([name, getAttributes()]),
      onCloseElement: (name, getText) => events.push([name, getText()]),
    }),
  );
  return events;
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

it('reads UTF-16, whose chunks end within a character', () => {
  const content = `\ufeff<a>${'<b/>'.repeat(5000)}<c>Über</c></a>`;

  expect(readTexts(Buffer.from(content, 'utf16le')).c).toBe('Über');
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

it.each([
  ['mismatched tags', '<a><b></a>'],
  ['an attribute without quotes', '<a><b c=1/></a>'],
  ['an attribute in typographic quotes', '<a><b c=“1”/></a>'],
])('rejects %s', (_description, text) => {
  expect(() => readTexts(text)).toThrow('malformedXml');
});

it.each([
  ['<a/>', {}],
  ['<a b="1" c=\'2\'/>', {b: '1', c: '2'}],
  ['<a\r\n\tb = "1"\n/>', {b: '1'}],
  ['<a b="/>" c="\'="/>', {b: '/>', c: "'="}],
])('reads the attributes of %j', (text, expectedAttributes) => {
  expect(listEvents(text)[0]).toEqual(['a', expectedAttributes]);
});

it('reads the same elements wherever a chunk ends', () => {
  const content =
    '<b c="x>y" d = \'\'/><!-- <e> --><?f g?><n:h i="">&lt;<![CDATA[<j>]]></n:h >';
  const expectedEvents = listEvents(`<a>${content}</a>`);

  for (let length = 0; length <= content.length + 4; length++) {
    const head = '<a>'.padEnd(16 * 1024 - length);
    expect(listEvents(`${head}${content}</a>`)).toEqual(expectedEvents);
  }
});

it.each([
  ['<?xml version="1.0"?><!-- <b> --><ns:gpx>', 'gpx'],
  ['{"text": "<gpx>"}', undefined],
])('finds the root element of %s', (text, expectedName) => {
  expect(readRootElementName(Buffer.from(text))).toBe(expectedName);
});
