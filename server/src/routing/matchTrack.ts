import sortBy from 'lodash/sortBy';
import type {
  Cue,
  RoutingProfile,
  TrackCuesResponse,
} from '../../../contract/geo';
import type {Position} from '../region/geometry';
import {type Section, alignLegs} from './alignLegs';
import {createCue} from './cues';
import {traceLegs} from './traceLegs';
import {Track} from './track';
import {type Actor, getActor} from './valhalla';

/** At a closer spacing, GPS noise looks like reversing. */
const SAMPLE_SPACING_M = 25;
/** Matching in chunks keeps the time linear in the track's length. */
const SAMPLES_PER_CHUNK = 1000;
/** A turn near a chunk's end needs the road on both sides of it. */
const OVERLAP_SAMPLE_COUNT = 20;

interface TrackMatchRequest {
  profile: RoutingProfile;
  line: Position[];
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
  const samples = sampleIndexes.map(index => line[index]);
  const legs = await traceLegs(actor, profile, samples);
  return alignLegs(legs, track).map(({startIndex, endIndex, cues}) => ({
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
  const cues: Cue[] = [createCue({index: lastIndex, turn: 'arrive'})];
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
      index <= (sampleIndexes[end] ?? lastIndex - 1);
    sections.push(...chunkSections);
    cues.push(
      ...chunkSections.flatMap(section => section.cues).filter(isInChunk),
    );
  }
  return {
    cues: sortBy(
      cues,
      cue => cue.index,
      cue => cue.turn === 'arrive',
    ),
    matchedRanges: mergeRanges(sections),
  };
}
