import {FILE_CONTENT_TYPES, type FileDetails} from '../../../contract/files';
import {observeStore} from '../../core/observeStore';
import type {RootState} from '../../core/rootReducer';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import type {BackendRequest} from '../../services/backendClient';
import type {ActivityContext} from '../activities/activityContext';
import type {OutgoingChannel} from '../outgoing/outgoingChannel';
import type {OutgoingHandler} from '../outgoing/outgoingHandler';
import type {OutgoingQueue} from '../outgoing/outgoingQueue';

export const TRANSFER_TIMEOUT_MS = 5 * 60 * 1000;

export interface UploadContext extends ActivityContext {
  outgoing: OutgoingQueue;
}

function selectHasOpenActivity(state: RootState): boolean {
  return selectActiveRecording(state) !== undefined;
}

export function createFitUpload(
  url: string,
  bytes: Uint8Array,
  {name, startedAt}: FileDetails,
): BackendRequest {
  return {
    method: 'PUT',
    url,
    params: {name, startedAt},
    headers: {'Content-Type': FILE_CONTENT_TYPES.fit},
    data: bytes,
    timeout: TRANSFER_TIMEOUT_MS,
  };
}

/**
 * Opens a channel whose items are canceled with their activity. Encoding a file
 * is costly, so the channel waits while the phone records or is offline.
 */
export function openUploadChannel<Payload>(
  {activities, device, outgoing, repositories, store}: UploadContext,
  handler: OutgoingHandler<Payload>,
): OutgoingChannel<Payload> {
  const channel = outgoing.openChannel<Payload>({
    ...handler,
    isPaused: () =>
      selectHasOpenActivity(store.getState()) ||
      !device.connectivity.isOnline(),
    async sendBatch(batch) {
      // The process can end between a deletion and the cancellation below.
      if (await repositories.uploads.hasActivity(batch.activityId)) {
        await handler.sendBatch(batch);
      }
    },
  });
  observeStore(store, selectHasOpenActivity, () => channel.retryItems());
  activities.subscribe(({type, activityId}) => {
    if (type === 'deleted') {
      channel
        .cancelItems(activityId)
        .catch(error =>
          device.logger.logError('Canceling uploads failed', error),
        );
    }
  });
  return channel;
}
