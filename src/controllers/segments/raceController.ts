import {observeStore} from '../../core/observeStore';
import {selectHasSegmentAccess} from '../../core/selectors/segments';
import {selectSegmentPreferences} from '../../core/slices/segments.slice';
import {Emitter, type Listener, type Unsubscribe} from '../../device/emitter';
import {
  describeRace,
  type LiveSegments,
} from '../../domain/segments/liveSegments';
import type {Matcher, MatcherSample} from '../../domain/segments/matcher';
import {
  advanceRace,
  INITIAL_RACE,
  type Race,
  type RaceEvent,
  type RaceIndex,
} from '../../domain/segments/race';
import type {CachedSegment} from '../../domain/segments/segment';
import {SegmentIndex} from '../../domain/segments/segmentIndex';
import type {Sport} from '../../domain/sport';
import type {Progress} from '../../storage/recordingRepository';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {RecorderEvent, RecorderState} from '../recording/recorderEvent';

const MATCHER_KEY = 'segmentMatcher';
const REFERENCES_KEY = 'segmentReferences';

/** Times the cached segments during a recording. It needs no connection. */
export class RaceController {
  private readonly events = new Emitter<RaceEvent>();
  private race = INITIAL_RACE;
  /** Absent until the segments have been read. Samples wait in `pendingSamples` until then. */
  private index?: RaceIndex;
  private pendingSamples: MatcherSample[] = [];
  private selectedId?: string;
  /** Lets a read detect that a newer one has overtaken it. */
  private revision = 0;

  constructor(
    private readonly context: ControllerContext,
    private readonly controllers: BaseControllers,
  ) {
    controllers.recorder.subscribe((event, state) =>
      this.handleRecorderEvent(event, state),
    );
    controllers.snapshots.addSource(() => ({
      segments: this.describeSegments(),
    }));
    observeStore(context.store, selectSegmentPreferences, () =>
      this.loadSegments(),
    );
    observeStore(context.store, selectHasSegmentAccess, () =>
      this.loadSegments(),
    );
  }

  subscribe(listener: Listener<RaceEvent>): Unsubscribe {
    return this.events.subscribe(listener);
  }

  /** Shows `segmentId` until its attempt ends, or another segment starts before it. */
  chooseSegment(segmentId: string): void {
    this.selectedId = segmentId;
    this.controllers.snapshots.publishSnapshot();
  }

  /** Reads the cache again, if an activity is open. It never rejects. */
  async loadSegments(): Promise<void> {
    const revision = ++this.revision;
    const sport = this.controllers.recorder.getState()?.activity.sport;
    if (sport === undefined) {
      return;
    }
    try {
      const segments = await this.listRacedSegments(sport);
      if (revision === this.revision) {
        this.index = new SegmentIndex(segments);
        this.applyPendingSamples();
        this.controllers.snapshots.publishSnapshot();
      }
    } catch (error) {
      this.index ??= new SegmentIndex([]);
      this.context.device.logger.logError('Reading the segments failed', error);
    }
  }

  private async listRacedSegments(sport: Sport): Promise<CachedSegment[]> {
    const {repositories, store} = this.context;
    const {liveScope, starredIds} = selectSegmentPreferences(store.getState());
    if (liveScope === 'off' || !selectHasSegmentAccess(store.getState())) {
      return [];
    }
    return (await repositories.segments.listSegments()).filter(
      segment =>
        segment.sport === sport &&
        (liveScope === 'all' || starredIds.includes(segment.id)),
    );
  }

  private handleRecorderEvent(
    event: RecorderEvent,
    {recording}: RecorderState,
  ): void {
    if (event.type === 'opened') {
      this.resetRace(event.progress);
    } else if (event.type === 'closed') {
      this.resetRace({});
    } else if (event.type === 'sampleAdded') {
      this.addSample(recording.sample);
    } else if (event.type === 'updated' && recording.status === 'paused') {
      // Positions in a pause are not stored, so the search in history cannot use them either.
      this.addSample({t: recording.sample.t});
    }
  }

  private resetRace(progress: Progress): void {
    this.race = {
      ...INITIAL_RACE,
      matcher:
        (progress[MATCHER_KEY] as Matcher | undefined) ?? INITIAL_RACE.matcher,
      references:
        (progress[REFERENCES_KEY] as Race['references'] | undefined) ?? {},
    };
    this.index = undefined;
    this.pendingSamples = [];
    this.selectedId = undefined;
    this.loadSegments();
  }

  private addSample(sample: MatcherSample): void {
    this.pendingSamples.push(sample);
    this.applyPendingSamples();
  }

  private applyPendingSamples(): void {
    const {index} = this;
    if (index === undefined) {
      return;
    }
    for (const sample of this.pendingSamples.splice(0)) {
      const {race, events} = advanceRace(this.race, index, sample);
      this.saveProgress(race);
      const canRelease =
        this.isSelectionActive(this.race) ||
        events.some(({type}) => type === 'started');
      if (canRelease && !this.isSelectionActive(race)) {
        this.selectedId = undefined;
      }
      this.race = race;
      events.forEach(event => this.events.emit(event));
    }
  }

  private isSelectionActive({matcher}: Race): boolean {
    return matcher.attempts.some(
      ({segmentId}) => segmentId === this.selectedId,
    );
  }

  private saveProgress({matcher, references}: Race): void {
    const {recorder} = this.controllers;
    if (matcher.attempts.length > 0) {
      recorder.saveProgress(MATCHER_KEY, matcher);
    } else if (this.race.matcher.attempts.length > 0) {
      recorder.saveProgress(MATCHER_KEY, null);
    }
    if (references !== this.race.references) {
      recorder.saveProgress(REFERENCES_KEY, references);
    }
  }

  private describeSegments(): LiveSegments | undefined {
    const state = this.controllers.recorder.getState();
    return (
      state &&
      this.index &&
      describeRace(this.race, this.index, {
        ...selectSegmentPreferences(this.context.store.getState()),
        t: state.recording.sample.t,
        selectedId: this.selectedId,
      })
    );
  }
}
