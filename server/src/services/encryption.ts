import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import type {Configuration} from '../configuration';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function deriveKey({SECRET_KEY}: Configuration): Buffer {
  return Buffer.from(
    hkdfSync('sha256', SECRET_KEY, '', 'service tokens', KEY_BYTE_COUNT),
  );
}

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptText(
  configuration: Configuration,
  text: string,
): Buffer {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, deriveKey(configuration), nonce);
  return Buffer.concat([
    nonce,
    cipher.update(text),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Absent if `encrypted` fails authentication, as after a change of `SECRET_KEY`. */
export function decryptText(
  configuration: Configuration,
  encrypted: Buffer,
): string | undefined {
  const nonce = encrypted.subarray(0, NONCE_BYTE_COUNT);
  const ciphertext = encrypted.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(configuration), nonce);
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTE_COUNT));
  try {
    return String(
      Buffer.concat([decipher.update(ciphertext), decipher.final()]),
    );
  } catch {
    return undefined;
  }
}
