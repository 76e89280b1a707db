import type {Instruction} from '../../routes/locateInstructions';
import type {RoutePoint} from '../../routes/routePath';
import type {Task} from '../../task';
import {ImportError} from '../importError';
import {readXml, type XmlHandler} from '../readXml';
import {assertGpxContent, parseGpxNumber, parseGpxPosition} from './gpxFormat';
import {
  INSTRUCTION_FIELDS,
  parseInstruction,
  type PointFields,
} from './parseInstruction';

/** Values beyond these, such as -32768, mark missing elevation data. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
const MAX_INCIDENTAL_INSTRUCTION_COUNT = 2;

/** A `trk` with its segments joined, or a `rte`. */
interface GpxTrack {
  name?: string;
  /** Free text, such as "running". */
  type?: string;
  points: RoutePoint[];
}

export interface GpxDocument {
  /** The document's own name, else the first name of a track or route. */
  name?: string;
  /** The tracks that have points; if there are none, the routes that do. Never empty. */
  tracks: GpxTrack[];
  instructions: Instruction[];
}

function isPointElement(name: string): boolean {
  return name === 'trkpt' || name === 'rtept' || name === 'wpt';
}

function hasPoints(track: GpxTrack): boolean {
  return track.points.length > 0;
}

class GpxHandler implements XmlHandler {
  private documentName?: string;
  private readonly tracks: GpxTrack[] = [];
  private readonly routes: GpxTrack[] = [];
  private readonly instructions: Instruction[] = [];
  private readonly waypointInstructions: Instruction[] = [];
  private waypointCount = 0;
  private track: GpxTrack = {points: []};
  private point?: RoutePoint;
  private fields?: PointFields;

  onOpenElement: XmlHandler['onOpenElement'] = (name, getAttributes) => {
    switch (name) {
      case 'trkpt':
      case 'rtept':
        this.point = parseGpxPosition(getAttributes());
        this.appendPoint(this.point);
        break;
      // Garmin lists the road between two route points inside the first.
      case 'rpt':
        this.appendPoint(parseGpxPosition(getAttributes()));
        break;
      case 'wpt':
        this.waypointCount++;
        this.point = parseGpxPosition(getAttributes());
        break;
      case 'trk':
      case 'rte':
        this.track = {points: []};
        (name === 'trk' ? this.tracks : this.routes).push(this.track);
        break;
    }
  };

  onCloseElement: XmlHandler['onCloseElement'] = (
    name,
    getText,
    parentName,
  ) => {
    if (this.point === undefined) {
      this.readHeaderField(name, getText(), parentName);
    } else if (name === 'ele') {
      const ele = parseGpxNumber(getText());
      if (ele >= MIN_ELEVATION_M && ele <= MAX_ELEVATION_M) {
        this.point.ele = ele;
      }
    } else if (isPointElement(name)) {
      this.finishPoint(name, this.point);
    } else if (INSTRUCTION_FIELDS.has(name)) {
      this.fields = {...this.fields, [name]: getText()};
    }
  };

  createDocument(): GpxDocument {
    const tracks = this.tracks.some(hasPoints) ? this.tracks : this.routes;
    if (!tracks.some(hasPoints)) {
      throw new ImportError('noTrack');
    }
    const namedTrack = [...tracks, ...this.routes].find(({name}) => name);
    return {
      name: this.documentName ?? namedTrack?.name,
      tracks: tracks.filter(hasPoints),
      instructions: this.hasCueWaypoints()
        ? this.waypointInstructions
        : this.instructions,
    };
  }

  /** One point of interest that is named like an instruction is not a cue sheet. */
  private hasCueWaypoints(): boolean {
    const instructionCount = this.waypointInstructions.length;
    return (
      instructionCount > MAX_INCIDENTAL_INSTRUCTION_COUNT ||
      instructionCount > this.waypointCount / 3
    );
  }

  private appendPoint(point: RoutePoint | undefined): void {
    if (point) {
      this.track.points.push(point);
    }
  }

  private finishPoint(name: string, position: RoutePoint): void {
    const cue = this.fields && parseInstruction(this.fields);
    if (cue) {
      const instructions =
        name === 'wpt' ? this.waypointInstructions : this.instructions;
      instructions.push({position, cue});
    }
    this.point = undefined;
    this.fields = undefined;
  }

  private readHeaderField(name: string, text: string, parentName = ''): void {
    const value = text.replace(/\s+/g, ' ') || undefined;
    const isInTrack = parentName === 'trk' || parentName === 'rte';
    if (isInTrack && (name === 'name' || name === 'type')) {
      this.track[name] = value;
    } else if (name === 'name' && ['gpx', 'metadata'].includes(parentName)) {
      this.documentName = value;
    }
  }
}

/** Reads GPX 1.0 or 1.1. Throws `ImportError`. */
export function* readGpx(bytes: Uint8Array): Task<GpxDocument> {
  assertGpxContent(bytes);
  const handler = new GpxHandler();
  yield* readXml(bytes, handler);
  return handler.createDocument();
}
