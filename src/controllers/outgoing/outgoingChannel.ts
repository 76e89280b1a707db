import noop from 'lodash/noop';
import {selectAccount} from '../../core/slices/account.slice';
import type {Session} from '../../services/backendClient';
import {BackendError} from '../../services/backendError';
import type {
  ItemFilter,
  OutgoingItem,
  OutgoingItemRepository,
} from '../../storage/outgoingItemRepository';
import type {ControllerContext} from '../controllerContext';
import {RetryTimer} from '../retryTimer';
import type {OutgoingBatch, OutgoingHandler} from './outgoingHandler';

/** Sends the items of one kind: one batch at a time, and in order within each activity. */
export class OutgoingChannel<Payload> {
  private readonly items: OutgoingItemRepository;
  private readonly retryTimer: RetryTimer;
  private isSending = false;
  private isSendRequested = false;
  private lastCancellation = Promise.resolve();
  private activeBatch?: {activityId: string; controller: AbortController};
  /** Delivered items that are still stored, as on a full disk. They must not be sent again. */
  private deliveredItems?: {key: ItemFilter; maxId: number};

  constructor(
    private readonly context: ControllerContext,
    private readonly handler: OutgoingHandler<Payload>,
    /** Called after each change to the stored items. */
    private readonly onChange: () => void,
  ) {
    this.items = context.repositories.outgoingItems;
    this.retryTimer = new RetryTimer(context.device, () => this.sendItems());
  }

  /** Resolves once the item is stored. It needs an account, whose session may have expired. */
  async enqueueItem(activityId: string, payload: Payload): Promise<void> {
    const {kind, isUrgent = false} = this.handler;
    const accountId = selectAccount(this.context.store.getState())?.id;
    if (accountId === undefined) {
      throw new Error(`An item of kind ${kind} requires an account`);
    }
    await this.items.insertItem(
      {accountId, kind, activityId},
      payload,
      isUrgent,
    );
    this.onChange();
  }

  /** Deletes the activity's items, and aborts a request that carries them. */
  async cancelItems(activityId: string): Promise<void> {
    if (this.activeBatch?.activityId === activityId) {
      this.activeBatch.controller.abort();
    }
    const deletion = this.items.deleteItems({
      kind: this.handler.kind,
      activityId,
    });
    this.lastCancellation = deletion.catch(noop);
    await deletion.finally(this.onChange);
  }

  /** Sends without waiting for the backoff. */
  retryItems(): void {
    this.retryTimer.resetBackoff();
    this.sendItems();
  }

  /** Never rejects: a failure is retried with backoff. */
  async sendItems(): Promise<void> {
    this.isSendRequested = true;
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    while (this.isSendRequested && !this.retryTimer.isWaiting()) {
      this.isSendRequested = false;
      await this.sendNextBatch().catch(error =>
        this.retryTimer.handleFailure(
          `Sending ${this.handler.kind} failed`,
          error,
        ),
      );
    }
    this.isSending = false;
  }

  private async sendNextBatch(): Promise<void> {
    const {kind, isUrgent, maxBatchSize = 1} = this.handler;
    const {backend} = this.context;
    const {session} = backend;
    const {lastCancellation} = this;
    await lastCancellation;
    await this.deleteDeliveredItems();
    if (
      !session ||
      this.handler.isPaused?.() ||
      (!isUrgent && (await this.items.hasUrgentItem(session.accountId)))
    ) {
      return;
    }
    const items = await this.items.listNextItems<Payload>(
      {accountId: session.accountId, kind},
      maxBatchSize,
    );
    const isCurrent =
      lastCancellation === this.lastCancellation && session === backend.session;
    if (items.length > 0 && isCurrent) {
      await this.deliverItems(session, items);
    }
  }

  private async deliverItems(
    session: Session,
    items: OutgoingItem<Payload>[],
  ): Promise<void> {
    const {activityId, id: maxId} = items[items.length - 1];
    const key = {
      accountId: session.accountId,
      kind: this.handler.kind,
      activityId,
    };
    const controller = new AbortController();
    const {signal} = controller;
    this.activeBatch = {activityId, controller};
    try {
      await this.runHandler({
        activityId,
        payloads: items.map(({payload}) => payload),
        sendRequest: request =>
          this.context.backend.sendRequest({...request, signal}, session),
      });
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      // An outage says nothing about this activity's items.
      if (this.context.device.connectivity.isOnline()) {
        // A failed write must not hide `error`, which may carry the server's delay.
        await this.items.recordFailure(key).catch(noop);
      }
      throw error;
    }
    this.deliveredItems = {key, maxId};
    await this.deleteDeliveredItems();
  }

  private async deleteDeliveredItems(): Promise<void> {
    if (this.deliveredItems) {
      const {key, maxId} = this.deliveredItems;
      await this.items.deleteItems(key, maxId);
      this.deliveredItems = undefined;
      this.retryTimer.resetBackoff();
      this.onChange();
    }
  }

  /** Resolves if the batch needs no further attempt. */
  private async runHandler(batch: OutgoingBatch<Payload>): Promise<void> {
    try {
      await this.handler.sendBatch(batch);
    } catch (error) {
      if (!(error instanceof BackendError) || error.isTransient) {
        throw error;
      }
      await this.handler.onRejected?.(batch, error);
    }
  }
}
