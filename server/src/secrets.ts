import {createHash, createHmac, randomBytes} from 'node:crypto';
import type {Configuration} from './configuration';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** For values with so little entropy that a plain hash could be reversed by enumeration. */
export function hashWithSecretKey(
  {SECRET_KEY}: Configuration,
  value: string,
): Buffer {
  return createHmac('sha256', SECRET_KEY).update(value).digest();
}
