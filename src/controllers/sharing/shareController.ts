import {runTask} from '../../device/runTask';
import {writeFit} from '../../domain/formats/fit/writeFit';
import {SHARE_KIND, type ShareTarget} from '../../storage/uploadRepository';
import type {OutgoingChannel} from '../outgoing/outgoingChannel';
import type {OutgoingBatch} from '../outgoing/outgoingHandler';
import {loadSharedData} from './exportActivity';
import {
  createFitUpload,
  openUploadChannel,
  type UploadContext,
} from './uploadChannel';

/** Sends activities to fitness services. The server makes a repeated request harmless. */
export class ShareController {
  private readonly channel: OutgoingChannel<ShareTarget>;

  constructor(private readonly context: UploadContext) {
    const {uploads} = context.repositories;
    this.channel = openUploadChannel<ShareTarget>(context, {
      kind: SHARE_KIND,
      sendBatch: batch => this.sendShare(batch),
      onRejected: ({activityId, payloads: [target]}, {code}) =>
        uploads.saveShareResult(activityId, target, code),
    });
  }

  /** Resolves once the share is queued. */
  shareActivity(
    activityId: string,
    {serviceId, serviceName}: ShareTarget,
  ): Promise<void> {
    return this.channel.enqueueItem(activityId, {serviceId, serviceName});
  }

  private async sendShare({
    activityId,
    payloads: [target],
    sendRequest,
  }: OutgoingBatch<ShareTarget>): Promise<void> {
    const {device, repositories} = this.context;
    const data = await loadSharedData(this.context, activityId);
    const bytes = await runTask(writeFit(data), device.clock);
    const url = `/services/${target.serviceId}/activities/${activityId}`;
    await sendRequest(createFitUpload(url, bytes, data.activity));
    // A rejection would make the queue upload the file again.
    await repositories.uploads
      .saveShareResult(activityId, target)
      .catch(error =>
        device.logger.logError('Saving a share result failed', error),
      );
  }
}
