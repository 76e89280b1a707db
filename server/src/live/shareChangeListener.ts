import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import noop from 'lodash/noop';
import {Client} from 'pg';
import type {ServerDependencies} from '../dependencies';

const RECONNECT_DELAY_MS = 1000;
/** An idle connection would otherwise never detect that its peer is gone. */
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Receives the changes that any process makes to a share, on one dedicated connection. */
export class ShareChangeListener {
  private readonly changes = new EventEmitter().setMaxListeners(Infinity);

  constructor(private readonly dependencies: ServerDependencies) {}

  /** Returns the function that unsubscribes. */
  subscribe(tokenHash: Buffer, listener: () => void): () => void {
    const eventName = tokenHash.toString('hex');
    this.changes.on(eventName, listener);
    return () => this.changes.off(eventName, listener);
  }

  /** Never rejects: a lost connection is opened again. */
  async listenUntilShutdown(): Promise<void> {
    const {logger, shutdownSignal: signal} = this.dependencies;
    while (!signal.aborted) {
      await this.listenUntilDisconnected().catch(error => {
        if (!signal.aborted) {
          logger.warn({err: error}, 'Listening for share changes failed');
        }
      });
      await sleep(RECONNECT_DELAY_MS, undefined, {signal}).catch(noop);
    }
  }

  private async listenUntilDisconnected(): Promise<void> {
    const {database, shutdownSignal} = this.dependencies;
    const client = new Client({
      ...database.options,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    // pg can emit several errors per disconnection, and an unhandled one ends the process.
    client.on('error', noop);
    client.on('notification', ({payload = ''}) => this.changes.emit(payload));
    try {
      await client.connect();
      await client.query('LISTEN live_share_changes');
      // PostgreSQL keeps no notifications for a disconnected listener.
      this.changes.eventNames().forEach(name => this.changes.emit(name));
      await once(client, 'end', {signal: shutdownSignal});
    } finally {
      await client.end();
    }
  }
}
