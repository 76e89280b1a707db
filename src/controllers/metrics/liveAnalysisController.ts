import {runTask} from '../../device/runTask';
import {iterateIntervals} from '../../domain/activity/sampleStream';
import type {Interval} from '../../domain/activity/statistics';
import {
  type LiveAnalysis,
  LiveAnalyzer,
} from '../../domain/metrics/analysis/liveAnalyzer';
import type {Athlete} from '../../domain/profile';
import type {Task} from '../../domain/task';
import type {ControllerContext} from '../controllerContext';
import type {RecorderEvent, RecorderState} from '../recording/recorderEvent';
import type {RecordingController} from '../recording/recordingController';

interface AnalysisSession {
  analyzer: LiveAnalyzer;
  athlete: Athlete;
  /** Present while the stored samples are replayed: the intervals recorded meanwhile. */
  backlog?: Interval[];
}

function* replayIntervals(
  analyzer: LiveAnalyzer,
  intervals: Iterable<Interval>,
  endT: number,
): Task<void> {
  for (const interval of intervals) {
    analyzer.addInterval(interval);
    yield interval.sample.t / endT;
  }
}

/** Keeps peaks, long averages and chart series in memory, and rebuilds them after a restart or a new threshold. */
export class LiveAnalysisController {
  private session?: AnalysisSession;

  constructor(
    private readonly context: ControllerContext,
    recorder: RecordingController,
  ) {
    recorder.subscribe((event, state) => this.handleEvent(event, state));
  }

  /** Absent while the analysis is incomplete, so that no tile shows a partial result. */
  getAnalysis(): LiveAnalysis | undefined {
    return this.session?.backlog
      ? undefined
      : this.session?.analyzer.getAnalysis();
  }

  private handleEvent(event: RecorderEvent, state: RecorderState): void {
    if (event.type === 'opened') {
      this.openSession(state, event.isRecovered);
    } else if (event.type === 'sampleAdded') {
      this.addInterval(event.interval);
    } else if (event.type === 'closed') {
      this.session = undefined;
    } else if (
      event.type === 'updated' &&
      this.session &&
      this.session.athlete !== state.activity.athlete
    ) {
      this.openSession(state, true);
    }
  }

  private openSession(state: RecorderState, hasSamples: boolean): void {
    const session: AnalysisSession = {
      analyzer: new LiveAnalyzer(state.activity),
      athlete: state.activity.athlete,
    };
    this.session = session;
    if (hasSamples) {
      this.replayStoredSamples(session, state).catch(error => {
        if (this.session === session) {
          this.session = undefined;
        }
        this.context.device.logger.logError(
          `Rebuilding the analysis of activity ${state.activity.id} failed`,
          error,
        );
      });
    }
  }

  private addInterval(interval: Interval): void {
    if (this.session?.backlog) {
      this.session.backlog.push(interval);
    } else {
      this.session?.analyzer.addInterval(interval);
    }
  }

  private async replayStoredSamples(
    session: AnalysisSession,
    {activity, recording}: RecorderState,
  ): Promise<void> {
    const {device, repositories} = this.context;
    const endT = recording.sample.t;
    session.backlog = [];
    const samples = await repositories.activities.listSamples(activity.id);
    const pauses = await repositories.activities.listPauses(activity.id);
    // Later samples may already be stored, but they are also in the backlog.
    const intervals = iterateIntervals(
      samples.filter(({t}) => t <= endT),
      pauses,
      activity,
    );
    await runTask(
      replayIntervals(session.analyzer, intervals, endT),
      device.clock,
    );
    session.backlog.forEach(interval => session.analyzer.addInterval(interval));
    session.backlog = undefined;
  }
}
