import noop from 'lodash/noop';
import {v4 as createUuid} from 'uuid';
import {
  SHARE_LIFETIME_MS,
  type ShareRequest,
  type ShareResponse,
} from '../../../contract/live';
import {
  selectAccountShares,
  selectCurrentActivityId,
  selectCurrentShare,
  selectShareSetup,
} from '../../core/selectors/liveTracking';
import {
  addShare,
  removeShare,
  reserveActivityId,
  selectLiveFields,
  updateShare,
} from '../../core/slices/liveTracking.slice';
import type {LiveShare} from '../../domain/liveTracking/liveShare';
import type {ControllerContext} from '../controllerContext';
import type {OutgoingChannel} from '../outgoing/outgoingChannel';
import {
  createRevocationRequest,
  type QueuedPoint,
  sendSettings,
} from './liveHandlers';

const RETRY_DELAY_MS = 5000;

interface LiveChannels {
  points: OutgoingChannel<QueuedPoint>;
  settings: OutgoingChannel<null>;
  revocations: OutgoingChannel<string>;
}

/** Creates, changes and revokes shares. Only creating one needs a connection. */
export class LiveTrackingController {
  private pendingCreation?: Promise<void>;

  constructor(
    private readonly context: ControllerContext,
    private readonly channels: LiveChannels,
  ) {}

  /** Shares the open or next activity, under its existing link if it has one. */
  startSharing(): Promise<void> {
    const share = selectCurrentShare(this.context.store.getState());
    if (share) {
      return this.changeShare(share, {isActive: true});
    }
    this.pendingCreation ??= this.createShare().finally(() => {
      this.pendingCreation = undefined;
    });
    return this.pendingCreation;
  }

  /** Discards the queued points and hides everything from viewers. The link stays valid. */
  async stopSharing(): Promise<void> {
    const share = selectCurrentShare(this.context.store.getState());
    if (share) {
      await Promise.all([
        this.changeShare(share, {isActive: false}),
        this.cancelItems('points', share.activityId),
      ]);
    }
  }

  /** Resolves once the change is queued for the server. */
  changeShare(
    {activityId, token}: LiveShare,
    changes: Partial<LiveShare>,
  ): Promise<void> {
    this.context.store.dispatch(updateShare({...changes, token}));
    return this.queueSettings(activityId);
  }

  /** If the revocation can be neither queued nor sent, it rejects and the share stays listed. */
  async revokeShare({activityId, token}: LiveShare): Promise<void> {
    const {backend, store} = this.context;
    await this.channels.revocations
      .enqueueItem(activityId, token)
      .catch(() => backend.sendRequest(createRevocationRequest(token)));
    store.dispatch(removeShare(token));
    await Promise.all([
      this.cancelItems('points', activityId),
      this.cancelItems('settings', activityId),
    ]);
  }

  /**
   * Call before signing out, after which the queue sends nothing. It waits for one
   * attempt per share; after a failure the revocation stays queued. Never rejects.
   */
  async revokeAllShares(): Promise<void> {
    const {backend, device, store} = this.context;
    await Promise.all(
      selectAccountShares(store.getState()).flatMap(share => [
        backend.sendRequest(createRevocationRequest(share.token)).catch(noop),
        this.revokeShare(share).catch(error =>
          device.logger.logError('Queueing a revocation failed', error),
        ),
      ]),
    );
  }

  private async createShare(): Promise<void> {
    const {backend, device, store} = this.context;
    const accountId = backend.session?.accountId ?? '';
    const activityId =
      selectCurrentActivityId(store.getState()) ??
      store.dispatch(reserveActivityId(createUuid())).payload;
    const fields = selectLiveFields(store.getState());
    const {token, url} = await backend.sendRequest<ShareResponse>({
      method: 'POST',
      url: '/live',
      data: {activityId, fields} satisfies ShareRequest,
    });
    store.dispatch(
      addShare({
        ...selectShareSetup(store.getState()),
        token,
        url,
        accountId,
        activityId,
        isActive: true,
        trackStartMs: 0,
        expiresAtMs: device.clock.getTimeMs() + SHARE_LIFETIME_MS,
      }),
    );
    await this.queueSettings(activityId);
  }

  /**
   * Viewers must not keep seeing what the user has hidden. On a full disk this sends
   * directly; if that fails too, it rejects and keeps retrying.
   */
  private async queueSettings(activityId: string): Promise<void> {
    const {backend, device} = this.context;
    try {
      await this.channels.settings
        .enqueueItem(activityId, null)
        .catch(() =>
          sendSettings(this.context, activityId, request =>
            backend.sendRequest(request),
          ),
        );
    } catch (error) {
      device.clock.setTimeout(
        () => this.queueSettings(activityId).catch(noop),
        RETRY_DELAY_MS,
      );
      throw error;
    }
  }

  /** Never rejects: the handlers also drop the items of a stopped or revoked share. */
  private cancelItems(
    channelName: keyof LiveChannels,
    activityId: string,
  ): Promise<void> {
    const {logger} = this.context.device;
    return this.channels[channelName]
      .cancelItems(activityId)
      .catch(error =>
        logger.logError(`Canceling live ${channelName} failed`, error),
      );
  }
}
