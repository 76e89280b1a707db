import range from 'lodash/range';
import type {SegmentImportResponse} from '../../../contract/segments';
import {selectHasSegmentAccess} from '../../core/selectors/segments';
import {selectSelectedRouteId} from '../../core/slices/routes.slice';
import {Emitter, type Unsubscribe} from '../../device/emitter';
import {wrapAngleDeg} from '../../domain/geo/angle';
import {type GeoPoint, measureDistanceM} from '../../domain/geo/point';
import {roundPosition} from '../../domain/geo/roundPosition';
import {interpolatePosition} from '../../domain/routes/routePath';
import type {ControllerContext} from '../controllerContext';
import {RetryTimer} from '../retryTimer';
import type {SegmentController} from './segmentController';

const MAX_AGE_MS = 60 * 60 * 1000;
/** Exceeds the rounding error, so that a position is inside the area requested for it. */
const MIN_AREA_RADIUS_M = 1000;
const ROUTE_SPACING_M = 1000;

/** Positions in this circle need no further request. */
interface Area {
  center: GeoPoint;
  radiusM: number;
  timeMs: number;
}

interface CompletedDownloads {
  areas: Area[];
  hasAccountSegments?: boolean;
  importTimeMs?: number;
  routeId?: string;
}

export interface DownloadStatus extends SegmentImportResponse {
  phase: 'idle' | 'downloading' | 'failed';
}

/** Caches the account's segments, and those near the athlete and along the selected route. */
export class SegmentDownloader {
  private readonly statusChanges = new Emitter<void>();
  private readonly retryTimer: RetryTimer;
  private status: DownloadStatus = {phase: 'idle', failedServiceNames: []};
  private position?: GeoPoint;
  /** Replaced by a refresh, so that a request in flight cannot mark it as done. */
  private completed: CompletedDownloads = {areas: []};

  constructor(
    private readonly context: ControllerContext,
    private readonly segments: SegmentController,
  ) {
    this.retryTimer = new RetryTimer(context.device, () =>
      this.downloadMissingSegments(),
    );
    context.device.connectivity.subscribe(isOnline => {
      if (isOnline && this.status.phase === 'failed') {
        this.retryTimer.resetBackoff();
        this.downloadMissingSegments();
      }
    });
  }

  getStatus(): DownloadStatus {
    return this.status;
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.statusChanges.subscribe(listener);
  }

  /** Call with each fix. */
  updatePosition(position: GeoPoint): Promise<void> {
    this.position = position;
    return this.downloadMissingSegments();
  }

  /** Downloads everything again. */
  refreshSegments(): Promise<void> {
    this.completed = {areas: []};
    this.retryTimer.resetBackoff();
    return this.downloadMissingSegments();
  }

  /** Sends only the requests that are due. It never rejects: a failure is retried with backoff. */
  async downloadMissingSegments(): Promise<void> {
    if (this.status.phase === 'downloading' || this.retryTimer.isWaiting()) {
      return;
    }
    let download = this.findDueDownload();
    if (download === undefined) {
      return;
    }
    this.updateStatus({phase: 'downloading'});
    try {
      while (download) {
        await download();
        download = this.findDueDownload();
      }
      this.retryTimer.resetBackoff();
      this.updateStatus({phase: 'idle'});
    } catch (error) {
      this.retryTimer.handleFailure('Downloading segments failed', error);
      this.updateStatus({phase: 'failed'});
    }
  }

  private findDueDownload(): (() => Promise<void>) | undefined {
    const {completed, context, position} = this;
    const state = context.store.getState();
    if (!context.backend.session) {
      return undefined;
    }
    // This applies the privacy zones, so it waits for no subscription and no other request.
    if (!completed.hasAccountSegments) {
      return () => this.downloadAccount();
    }
    if (!selectHasSegmentAccess(state)) {
      return undefined;
    }
    if (position && !this.isCovered(position)) {
      return () => this.downloadArea(position);
    }
    const routeId = selectSelectedRouteId(state);
    if (routeId && routeId !== completed.routeId) {
      return () => this.downloadRoute(routeId);
    }
    return this.isRecent(completed.importTimeMs)
      ? undefined
      : () => this.importServiceSegments();
  }

  private isRecent(timeMs = -Infinity): boolean {
    return (
      Math.abs(this.context.device.clock.getTimeMs() - timeMs) < MAX_AGE_MS
    );
  }

  private isCovered(point: GeoPoint): boolean {
    return this.completed.areas.some(
      ({center, radiusM, timeMs}) =>
        this.isRecent(timeMs) && measureDistanceM(center, point) <= radiusM,
    );
  }

  private async downloadArea({lat, lon}: GeoPoint): Promise<void> {
    const {completed, context} = this;
    const center = roundPosition({lat, lon: wrapAngleDeg(lon)});
    const completeRadiusM = await this.segments.downloadNearbySegments(center);
    // The other half is the reserve for a lost connection.
    const radiusM = Math.max(completeRadiusM / 2, MIN_AREA_RADIUS_M);
    completed.areas = [
      {center, radiusM, timeMs: context.device.clock.getTimeMs()},
      ...completed.areas.filter(({timeMs}) => this.isRecent(timeMs)),
    ];
  }

  private async downloadRoute(routeId: string): Promise<void> {
    const {completed, context} = this;
    const route = await context.repositories.routes.findRoute(routeId);
    const points = route
      ? range(0, route.distanceM, ROUTE_SPACING_M).map(distanceM =>
          interpolatePosition(route, distanceM),
        )
      : [];
    for (const point of points) {
      if (!this.isCovered(point)) {
        await this.downloadArea(point);
      }
    }
    completed.routeId = routeId;
  }

  private async downloadAccount(): Promise<void> {
    const {completed} = this;
    await this.segments.syncAccountSegments();
    completed.hasAccountSegments = true;
  }

  private async importServiceSegments(): Promise<void> {
    const {completed, context} = this;
    const {failedServiceNames} =
      await context.backend.sendRequest<SegmentImportResponse>({
        method: 'POST',
        url: '/segments/imports',
      });
    await this.segments.syncAccountSegments();
    completed.importTimeMs = context.device.clock.getTimeMs();
    this.updateStatus({failedServiceNames});
  }

  private updateStatus(changes: Partial<DownloadStatus>): void {
    this.status = {...this.status, ...changes};
    this.statusChanges.emit();
  }
}
