import {createLakeLoop} from '../region/demoTracks';
import type {TrackPoint} from './riderSimulator';

/** Returns the loop that the simulated rider follows by default. */
export function createDemoTrack(): TrackPoint[] {
  return createLakeLoop().points;
}
