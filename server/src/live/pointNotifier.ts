import type {ServerDependencies} from '../dependencies';
import {hashToken} from '../secrets';

const BATCH_DELAY_MS = 20;

/**
 * Announces committed points to every process, in batches. A transaction that
 * notifies holds a cluster-wide lock until its commit is on disk, so notifying
 * from the insert would allow only one point per disk flush.
 */
export class PointNotifier {
  private readonly pendingPayloads: string[] = [];

  constructor(private readonly dependencies: ServerDependencies) {}

  notifyViewers(token: string): void {
    if (this.pendingPayloads.length === 0) {
      setTimeout(() => this.sendNotifications(), BATCH_DELAY_MS);
    }
    this.pendingPayloads.push(hashToken(token).toString('hex'));
  }

  /** After a failure, viewers receive the points with their next update. */
  private sendNotifications(): void {
    const {database, logger} = this.dependencies;
    database
      .query(`SELECT pg_notify('live_share_changes', unnest($1::text[]))`, [
        this.pendingPayloads.splice(0),
      ])
      .catch(error => logger.warn({err: error}, 'Notifying viewers failed'));
  }
}
