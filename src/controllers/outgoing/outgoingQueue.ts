import {outgoingItemsApi} from '../../core/queries/outgoingItems.queries';
import type {AccountController} from '../account/accountController';
import type {ControllerContext} from '../controllerContext';
import {OutgoingChannel} from './outgoingChannel';
import type {OutgoingHandler} from './outgoingHandler';

/**
 * Keeps data for the server in SQLite until it is delivered, and sends it only as
 * the account that queued it. Channels run side by side, so an upload delays no live point.
 */
export class OutgoingQueue {
  private readonly channels: OutgoingChannel<unknown>[] = [];

  constructor(
    private readonly context: ControllerContext,
    account: AccountController,
  ) {
    context.device.connectivity.subscribe(
      isOnline => isOnline && this.retryItems(),
    );
    account.subscribe(event => {
      if (event.type === 'sessionStarted') {
        this.retryItems();
      } else if (event.type === 'accountDeleted') {
        this.deleteAccountItems(event.accountId);
      }
    });
  }

  /** Call once per kind, while the runtime is created. */
  openChannel<Payload>(
    handler: OutgoingHandler<Payload>,
  ): OutgoingChannel<Payload> {
    const channel: OutgoingChannel<Payload> = new OutgoingChannel(
      this.context,
      handler,
      () => {
        this.context.store.dispatch(
          outgoingItemsApi.util.invalidateTags(['OutgoingItems']),
        );
        // Removing the last urgent item unblocks the other channels.
        const affectedChannels = handler.isUrgent ? this.channels : [channel];
        affectedChannels.forEach(affectedChannel =>
          affectedChannel.sendItems(),
        );
      },
    );
    this.channels.push(channel);
    return channel;
  }

  private retryItems(): void {
    this.channels.forEach(channel => channel.retryItems());
  }

  private deleteAccountItems(accountId: string): void {
    const {device, repositories} = this.context;
    repositories.outgoingItems
      .deleteItems({accountId})
      .catch(error =>
        device.logger.logError('Deleting queued items failed', error),
      );
  }
}
