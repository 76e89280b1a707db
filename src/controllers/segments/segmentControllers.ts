import {observeStore} from '../../core/observeStore';
import {segmentsApi} from '../../core/queries/segments.queries';
import type {RootState} from '../../core/rootReducer';
import {selectGpsStatus} from '../../core/slices/deviceStatus.slice';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import {selectSelectedRouteId} from '../../core/slices/routes.slice';
import {selectServices} from '../../core/slices/services.slice';
import {hasPosition} from '../../domain/geo/point';
import {isOutdoorSport} from '../../domain/sport';
import {formatSpokenRaceEvent} from '../../i18n/formatSegmentSpeech';
import type {AccountController} from '../account/accountController';
import type {ActivityController} from '../activities/activityController';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import {EffortFinder} from './effortFinder';
import {RaceController} from './raceController';
import {SegmentController} from './segmentController';
import {SegmentDownloader} from './segmentDownloader';

export interface SegmentControllers {
  effortFinder: EffortFinder;
  race: RaceController;
  segmentDownloader: SegmentDownloader;
  segments: SegmentController;
}

interface Dependencies extends BaseControllers {
  account: AccountController;
  activities: ActivityController;
}

/** Returns one string, so that equal lists are identical. */
function selectConnectedServiceIds(state: RootState): string {
  return selectServices(state)
    .filter(({isConnected}) => isConnected)
    .map(({id}) => id)
    .join();
}

function scheduleDownloads(
  {store}: ControllerContext,
  {account, location, recorder}: Dependencies,
  downloader: SegmentDownloader,
): void {
  observeStore(store, selectConnectedServiceIds, () =>
    downloader.refreshSegments(),
  );
  observeStore(store, selectPrivacyZones, () => downloader.refreshSegments());
  observeStore(store, selectSelectedRouteId, () =>
    downloader.downloadMissingSegments(),
  );
  // Home acquires a position before Start. Subscribing would keep the receiver on.
  observeStore(store, selectGpsStatus, () => {
    const fix = location.getLastFix();
    if (fix) {
      downloader.updatePosition(fix);
    }
  });
  account.subscribe(
    ({type}) => type === 'sessionStarted' && downloader.refreshSegments(),
  );
  recorder.subscribe(({type}, {activity, recording: {sample}}) => {
    if (
      type === 'sampleAdded' &&
      isOutdoorSport(activity.sport) &&
      hasPosition(sample)
    ) {
      downloader.updatePosition(sample);
    }
  });
}

export function createSegmentControllers(
  context: ControllerContext,
  dependencies: Dependencies,
): SegmentControllers {
  const {activities, audio, recorder} = dependencies;
  const segments = new SegmentController(context);
  const segmentDownloader = new SegmentDownloader(context, segments);
  const effortFinder = new EffortFinder(context);
  const race = new RaceController(context, dependencies);

  scheduleDownloads(context, dependencies, segmentDownloader);
  segments.subscribe(() => {
    // A segment that arrives mid-ride is raced at once; its earlier times follow.
    race.loadSegments();
    effortFinder.updateEfforts().then(() => race.loadSegments());
  });
  activities.subscribe(({type}) => {
    if (type === 'imported' || type === 'trimmed') {
      effortFinder.updateEfforts();
    } else {
      context.store.dispatch(segmentsApi.util.invalidateTags(['Segments']));
      race.loadSegments();
    }
  });
  recorder.subscribe(
    ({type}) => type === 'closed' && effortFinder.updateEfforts(),
  );
  race.subscribe(event =>
    audio.enqueueCue({
      priority: 'segment',
      // A newer notice replaces a waiting one, but every result is spoken.
      key: event.type === 'finished' ? undefined : 'segmentNotice',
      text: formatSpokenRaceEvent(event),
    }),
  );

  return {effortFinder, race, segmentDownloader, segments};
}
