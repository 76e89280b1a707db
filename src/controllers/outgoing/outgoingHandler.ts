import type {BackendRequest} from '../../services/backendClient';
import type {BackendError} from '../../services/backendError';

/** Consecutive items of one activity, oldest first. */
export interface OutgoingBatch<Payload> {
  activityId: string;
  payloads: Payload[];
  /** Sends as the account that queued the items, and aborts if they are canceled. */
  sendRequest<Result>(request: BackendRequest): Promise<Result>;
}

/** Describes one kind of item. Its payloads must survive `JSON.stringify`. */
export interface OutgoingHandler<Payload> {
  /** Stored with each item, so it must not change between releases. */
  kind: string;
  /** No item of an ordinary kind is sent while an urgent item waits. */
  isUrgent?: boolean;
  /** Defaults to 1. */
  maxBatchSize?: number;
  /** Items wait while this is true. Call the channel's `retryItems` when that ends. */
  isPaused?(): boolean;
  /** Must be idempotent: items are sent again if the response was lost, possibly in a larger batch. */
  sendBatch(batch: OutgoingBatch<Payload>): Promise<unknown>;
  /** Called before the queue drops a batch that the server has refused for good. */
  onRejected?(batch: OutgoingBatch<Payload>, error: BackendError): unknown;
}
