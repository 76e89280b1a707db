import type {CachedSegment} from '../../domain/segments/segment';
import type {EffortSummary} from '../../storage/effortRepository';
import {createLocalQuery, localApi} from './localApi';

interface SegmentReview {
  segment: CachedSegment;
  efforts: EffortSummary[];
}

interface ActivityEffort {
  segment: CachedSegment;
  effort: EffortSummary;
}

/** `SegmentController` invalidates the tag after each change of segments or efforts. */
export const segmentsApi = localApi
  .enhanceEndpoints({addTagTypes: ['Segments']})
  .injectEndpoints({
    endpoints: build => ({
      listSegments: build.query<CachedSegment[], void>({
        queryFn: createLocalQuery((_argument, {repositories}) =>
          repositories.segments.listSegments(),
        ),
        providesTags: ['Segments'],
        structuralSharing: false,
        keepUnusedDataFor: 0,
      }),
      /** The result is null if the segment has been deleted. */
      getSegment: build.query<SegmentReview | null, string>({
        queryFn: createLocalQuery(async (segmentId, {repositories}) => {
          const efforts =
            await repositories.efforts.listSegmentEfforts(segmentId);
          const segment = await repositories.segments.findSegment(segmentId);
          return segment ? {segment, efforts} : null;
        }),
        providesTags: ['Segments'],
      }),
      listActivityEfforts: build.query<ActivityEffort[], string>({
        queryFn: createLocalQuery(async (activityId, {repositories}) => {
          const {efforts, segments} = repositories;
          const results: ActivityEffort[] = [];
          for (const effort of await efforts.listActivityEfforts(activityId)) {
            const segment = await segments.findSegment(effort.segmentId);
            if (segment) {
              results.push({segment, effort});
            }
          }
          return results;
        }),
        providesTags: ['Segments'],
      }),
    }),
  });

export const {
  useListSegmentsQuery,
  useGetSegmentQuery,
  useListActivityEffortsQuery,
} = segmentsApi;
