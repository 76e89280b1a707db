import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {getEncoding} from 'encoding-sniffer/sniffer';

/** Holds an XML declaration. The library's default suits HTML, and takes four times as long. */
const HEAD_BYTES = 256;

/** Honors a byte order mark and an XML declaration at the start of `bytes`. */
export function createTextDecoder(
  bytes: Uint8Array,
): InstanceType<typeof TextDecoder> {
  return new TextDecoder(
    getEncoding(bytes, {defaultEncoding: 'utf-8', maxBytes: HEAD_BYTES}),
  );
}
