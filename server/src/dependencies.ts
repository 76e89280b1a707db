import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {ReceiptVerifiers} from './billing/receiptVerifier';
import type {Configuration} from './configuration';

export interface Clock {
  getTimeMs(): number;
}

export const SYSTEM_CLOCK: Clock = {getTimeMs: Date.now};

/** What an entry point chooses. */
export interface ServerOptions {
  clock: Clock;
  configuration: Configuration;
  /** Entries must not contain URLs, coordinates, codes or tokens. */
  logger: Logger;
  receiptVerifiers: ReceiptVerifiers;
}

export interface ServerDependencies extends ServerOptions {
  database: Pool;
  /** Aborts when shutdown begins. End open streams, timers and dedicated connections on it. */
  shutdownSignal: AbortSignal;
}
