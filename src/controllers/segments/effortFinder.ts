import min from 'lodash/min';
import {segmentsApi} from '../../core/queries/segments.queries';
import {runTask} from '../../device/runTask';
import type {Effort} from '../../domain/segments/effort';
import {
  findEfforts,
  listCandidateSegments,
} from '../../domain/segments/findEfforts';
import type {CachedSegment} from '../../domain/segments/segment';
import {SegmentIndex} from '../../domain/segments/segmentIndex';
import type {PendingSearch} from '../../storage/effortRepository';
import type {ControllerContext} from '../controllerContext';
import {OperationQueue} from '../operationQueue';

/** Searches saved activities for efforts, one activity at a time and in time slices. */
export class EffortFinder {
  private readonly queue = new OperationQueue();

  constructor(private readonly context: ControllerContext) {}

  /** It never rejects: the next call continues after a failure. */
  updateEfforts(): Promise<void> {
    return this.queue
      .enqueueOperation(() => this.completePendingSearches())
      .catch(error =>
        this.context.device.logger.logError(
          'Finding segment efforts failed',
          error,
        ),
      );
  }

  private async completePendingSearches(): Promise<void> {
    const {repositories, store} = this.context;
    const searches = await repositories.efforts.listPendingSearches();
    if (searches.length === 0) {
      return;
    }
    const segments = await repositories.segments.listSegments();
    const minSequence = min(searches.map(search => search.lastSequence)) ?? 0;
    const index = new SegmentIndex(
      segments.filter(({sequence}) => sequence > minSequence),
    );
    const lastSequence = segments.at(-1)?.sequence ?? 0;
    for (const search of searches) {
      const efforts = await this.searchActivity(search, index);
      await repositories.efforts.completeSearch(search, lastSequence, efforts);
      // A long history takes minutes, so its efforts are shown as they are found.
      if (efforts.length > 0 || search === searches.at(-1)) {
        store.dispatch(segmentsApi.util.invalidateTags(['Segments']));
      }
    }
  }

  private async searchActivity(
    search: PendingSearch,
    index: SegmentIndex<CachedSegment>,
  ): Promise<Effort[]> {
    const {device, repositories} = this.context;
    const candidates = await runTask(
      listCandidateSegments(search, index),
      device.clock,
    );
    const segments = candidates.filter(
      ({sport, sequence}) =>
        sport === search.sport && sequence > search.lastSequence,
    );
    if (segments.length === 0) {
      return [];
    }
    const samples = await repositories.activities.listSamples(
      search.activityId,
    );
    return runTask(findEfforts(samples, segments), device.clock);
  }
}
