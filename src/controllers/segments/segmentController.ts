import type {
  NearbySegmentsResponse,
  Segment,
  SegmentChanges,
  SegmentDraft,
  SegmentListResponse,
} from '../../../contract/segments';
import {observeStore} from '../../core/observeStore';
import {segmentsApi} from '../../core/queries/segments.queries';
import {selectAccount} from '../../core/slices/account.slice';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import {selectStarredIds} from '../../core/slices/segments.slice';
import {Emitter, type Unsubscribe} from '../../device/emitter';
import {type GeoPoint, measureDistanceM} from '../../domain/geo/point';
import {entersPrivacyZone} from '../../domain/segments/cutSegment';
import {listExposedSegments} from '../../domain/segments/listExposedSegments';
import type {BackendRequest} from '../../services/backendClient';
import type {SegmentStart} from '../../storage/segmentRepository';
import type {ControllerContext} from '../controllerContext';
import {OperationQueue} from '../operationQueue';

export class PrivacyZoneError extends Error {}

/**
 * Makes every change to the cached segments. Operations run one at a time, so
 * that the answer to an earlier request cannot undo a later change.
 */
export class SegmentController {
  private readonly changes = new Emitter<void>();
  private readonly queue = new OperationQueue();

  constructor(private readonly context: ControllerContext) {
    // The cache has private segments and times, which the next account must not see.
    observeStore(
      context.store,
      state => selectAccount(state)?.id,
      () =>
        this.queue
          .enqueueOperation(() => this.storeSegments([], () => true))
          .catch(error =>
            context.device.logger.logError(
              'Clearing the segments failed',
              error,
            ),
          ),
    );
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  /** Rejects with `PrivacyZoneError` for a public segment that enters a privacy zone. */
  async createSegment(draft: SegmentDraft): Promise<Segment> {
    this.assertPublishable(draft, draft);
    return this.saveSegment({method: 'POST', url: '/segments', data: draft});
  }

  /** Rejects with `PrivacyZoneError` like `createSegment`. */
  async updateSegment(
    segment: Segment,
    changes: SegmentChanges,
  ): Promise<void> {
    this.assertPublishable(segment, changes);
    await this.saveSegment({
      method: 'PATCH',
      url: `/segments/${segment.id}`,
      data: changes,
    });
  }

  deleteSegment(segmentId: string): Promise<void> {
    return this.queue.enqueueOperation(async () => {
      await this.context.backend.sendRequest({
        method: 'DELETE',
        url: `/segments/${segmentId}`,
      });
      await this.storeSegments([], ({id}) => id === segmentId);
    });
  }

  /** Resolves to the radius within which the cache now has every segment. */
  downloadNearbySegments(center: GeoPoint): Promise<number> {
    return this.queue.enqueueOperation(async () => {
      const {segments, completeRadiusM} =
        await this.context.backend.sendRequest<NearbySegmentsResponse>({
          url: '/segments/nearby',
          params: center,
        });
      await this.storeSegments(
        segments,
        start => measureDistanceM(center, start) < completeRadiusM,
      );
      return completeRadiusM;
    });
  }

  /** Downloads the account's segments, and makes private those that enter a privacy zone. */
  async syncAccountSegments(): Promise<void> {
    const segments = await this.downloadAccountSegments();
    const zones = selectPrivacyZones(this.context.store.getState());
    for (const segment of listExposedSegments(segments, zones)) {
      await this.updateSegment(segment, {visibility: 'private'});
    }
  }

  private downloadAccountSegments(): Promise<Segment[]> {
    return this.queue.enqueueOperation(async () => {
      const {segments} =
        await this.context.backend.sendRequest<SegmentListResponse>({
          url: '/segments',
        });
      await this.storeSegments(segments, ({source}) => source !== 'community');
      return segments;
    });
  }

  private assertPublishable(
    draft: SegmentDraft,
    {visibility}: SegmentChanges,
  ): void {
    const zones = selectPrivacyZones(this.context.store.getState());
    if (visibility === 'public' && entersPrivacyZone(draft, zones)) {
      throw new PrivacyZoneError(
        'visibility must be private for a polyline that enters a privacy zone',
      );
    }
  }

  private saveSegment(request: BackendRequest): Promise<Segment> {
    return this.queue.enqueueOperation(async () => {
      const segment = await this.context.backend.sendRequest<Segment>(request);
      await this.storeSegments([segment], () => false);
      return segment;
    });
  }

  /** Stores `segments`, and removes each other segment for which `isReplaced` is true. */
  private async storeSegments(
    segments: Segment[],
    isReplaced: (start: SegmentStart) => boolean,
  ): Promise<void> {
    const {device, repositories, store} = this.context;
    const storedIds = new Set(segments.map(({id}) => id));
    const removedIds = (await repositories.segments.listStarts())
      .filter(start => !storedIds.has(start.id) && isReplaced(start))
      .map(({id}) => id);
    if (segments.length + removedIds.length === 0) {
      return;
    }
    await repositories.segments.updateCache({
      segments,
      removedIds,
      starredIds: selectStarredIds(store.getState()),
      timeMs: device.clock.getTimeMs(),
    });
    store.dispatch(segmentsApi.util.invalidateTags(['Segments']));
    this.changes.emit();
  }
}
