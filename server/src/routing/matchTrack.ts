import type {
  Cue,
  RoutingProfile,
  TrackCuesResponse,
  Turn,
} from '../../../contract/geo';
import {type Position, decodeLine} from '../region/geometry';
import {convertManeuvers, createCue} from './cues';
import {Track} from './track';
import {type Actor, type Leg, SHAPE_PRECISION, getActor} from './valhalla';

/** At a closer spacing, GPS noise looks like reversing. */
const SAMPLE_SPACING_M = 25;
/** Matching in chunks keeps the time linear in the track's length. */
const SAMPLES_PER_CHUNK = 1000;
/** A turn near a chunk's end needs the road on both sides of it. */
const OVERLAP_SAMPLE_COUNT = 20;
const NO_MATCH_PATTERN =
  /No suitable edges|No path could be found|failed to find path|Exceeded breakage distance|Insufficient shape/i;

/** Noise can make the matched path enter a side street, so the track itself must turn this much. */
const MIN_TURNS_DEG: Partial<Record<Turn, number>> = {
  left: 20,
  right: 20,
  sharpLeft: 45,
  sharpRight: 45,
  uTurn: 100,
};

/** Part of a track that follows known ways. */
interface Section {
  startIndex: number;
  endIndex: number;
  cues: Cue[];
}

async function traceLegs(
  actor: Actor,
  profile: RoutingProfile,
  line: Position[],
): Promise<Leg[]> {
  const costing = profile === 'foot' ? 'pedestrian' : 'bicycle';
  try {
    const directions = await actor.traceRoute({
      shape: line.map(([lon, lat]) => ({lat, lon})),
      shape_match: 'map_snap',
      directions_type: 'maneuvers',
      costing,
      // The track decides where the route goes, whatever the map permits.
      costing_options: {
        [costing]: {
          ignore_access: true,
          ignore_oneways: true,
          ignore_restrictions: true,
          bicycle_type: 'mountain',
          max_hiking_difficulty: 6,
        },
      },
    });
    return [directions, ...(directions.alternates ?? [])].flatMap(
      ({trip}) => trip.legs,
    );
  } catch (error) {
    if (NO_MATCH_PATTERN.test((error as Error).message)) {
      return [];
    }
    throw error;
  }
}

/** Transfers a leg's cues to the points of `track` from `minIndex` on. */
function alignLeg(
  leg: Leg,
  track: Track,
  minIndex: number,
): Section | undefined {
  const shape = new Track(decodeLine(leg.shape, SHAPE_PRECISION));
  let anchor = {shapeIndex: 0, trackIndex: minIndex};
  const advanceAnchor = (shapeIndex: number): number | undefined => {
    const stepM =
      shape.distancesM[shapeIndex] - shape.distancesM[anchor.shapeIndex];
    const trackIndex = track.locatePosition(
      shape.line[shapeIndex],
      anchor.trackIndex,
      track.distancesM[anchor.trackIndex] + stepM,
    );
    anchor = trackIndex === undefined ? anchor : {shapeIndex, trackIndex};
    return trackIndex;
  };
  const startIndex = advanceAnchor(0);
  if (startIndex === undefined) {
    return undefined;
  }
  const cues = convertManeuvers(leg.maneuvers).flatMap(cue => {
    const index = advanceAnchor(cue.index);
    const isOnTrack =
      index !== undefined &&
      track.measureTurnDeg(index) >= (MIN_TURNS_DEG[cue.turn] ?? 0);
    return isOnTrack ? {...cue, index} : [];
  });
  advanceAnchor(shape.line.length - 1);
  return {startIndex, endIndex: anchor.trackIndex, cues};
}

/** Matches the points of `line` at `sampleIndexes`. The sections are indexed into `line`. */
async function matchChunk(
  actor: Actor,
  {profile, line}: TrackMatchRequest,
  sampleIndexes: number[],
): Promise<Section[]> {
  const [offset] = sampleIndexes;
  const track = new Track(
    line.slice(offset, sampleIndexes[sampleIndexes.length - 1] + 1),
  );
  const sections: Section[] = [];
  for (const leg of await traceLegs(
    actor,
    profile,
    sampleIndexes.map(index => line[index]),
  )) {
    const section = alignLeg(leg, track, sections.at(-1)?.endIndex ?? 0);
    if (section) {
      sections.push(section);
    }
  }
  return sections.map(({startIndex, endIndex, cues}) => ({
    startIndex: startIndex + offset,
    endIndex: endIndex + offset,
    cues: cues.map(cue => ({...cue, index: cue.index + offset})),
  }));
}

function mergeRanges(sections: Section[]): TrackCuesResponse['matchedRanges'] {
  const ranges: TrackCuesResponse['matchedRanges'] = [];
  for (const {startIndex, endIndex} of sections) {
    const lastRange = ranges.at(-1);
    if (lastRange && startIndex <= lastRange.endIndex) {
      lastRange.endIndex = Math.max(lastRange.endIndex, endIndex);
    } else if (startIndex < endIndex) {
      ranges.push({startIndex, endIndex});
    }
  }
  return ranges;
}

interface TrackMatchRequest {
  profile: RoutingProfile;
  line: Position[];
}

export async function matchTrack(
  regionDirectory: string,
  request: TrackMatchRequest,
): Promise<TrackCuesResponse> {
  const actor = getActor(regionDirectory);
  const sampleIndexes = new Track(request.line).listSpacedIndexes(
    SAMPLE_SPACING_M,
  );
  const lastIndex = request.line.length - 1;
  const sections: Section[] = [];
  const cues: Cue[] = [];
  for (
    let start = 0;
    start < sampleIndexes.length;
    start += SAMPLES_PER_CHUNK
  ) {
    const end = start + SAMPLES_PER_CHUNK;
    const chunkIndexes = sampleIndexes.slice(
      Math.max(0, start - OVERLAP_SAMPLE_COUNT),
      end + OVERLAP_SAMPLE_COUNT,
    );
    const chunkSections = await matchChunk(actor, request, chunkIndexes);
    const isInChunk = ({index}: Cue): boolean =>
      index > sampleIndexes[start] &&
      index <= (sampleIndexes[end] ?? lastIndex) &&
      index < lastIndex;
    sections.push(...chunkSections);
    cues.push(
      ...chunkSections.flatMap(section => section.cues).filter(isInChunk),
    );
  }
  return {
    cues: [...cues, createCue({index: lastIndex, turn: 'arrive'})],
    matchedRanges: mergeRanges(sections),
  };
}
