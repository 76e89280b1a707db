import {type ClientRequest, get} from 'node:http';
import {createInterface} from 'node:readline';
import noop from 'lodash/noop';
import type {TrackPosition, ViewerUpdate} from '../../contract/live';

const RECONNECT_DELAY_MS = 200;

/** Follows a live link's event stream as the viewer page does, for tests and benchmarks. */
export class SimulatedViewer {
  /** The data of every update, in order of arrival. */
  readonly updates: ViewerUpdate[] = [];
  track: TrackPosition[] = [];
  route: ViewerUpdate['route'] = [];
  hasEnded = false;
  private isClosed = false;
  private request?: ClientRequest;

  constructor(
    private readonly url: string,
    private readonly onUpdate?: (update: ViewerUpdate) => void,
  ) {
    this.openStream();
  }

  get latestPoint(): ViewerUpdate['latestPoint'] {
    return this.updates.at(-1)?.latestPoint;
  }

  closeStream(): void {
    this.isClosed = true;
    this.request?.destroy();
  }

  private openStream(): void {
    if (this.isClosed || this.hasEnded) {
      return;
    }
    this.request = get(`${this.url}/events`, {agent: false}, response =>
      createInterface(response)
        .on('line', line => this.handleLine(line))
        .on('error', noop),
    )
      .on('error', noop)
      .on('close', () =>
        setTimeout(() => this.openStream(), RECONNECT_DELAY_MS),
      );
  }

  private handleLine(line: string): void {
    this.hasEnded ||= line === 'event: ended';
    if (this.hasEnded || !line.startsWith('data: ')) {
      return;
    }
    const update: ViewerUpdate = JSON.parse(line.slice('data: '.length));
    if (update.isSnapshot) {
      this.track = [];
      this.route = update.route;
    }
    this.track.push(...update.track);
    this.updates.push(update);
    this.onUpdate?.(update);
  }
}
