import seedrandom from 'seedrandom';
import {createNoise2D} from 'simplex-noise';
import type {Position} from './plane';

/** Returns a function with values from about -1 to 1. */
export function createFractalNoise(
  seed: string,
  wavelengthM: number,
  octaveCount: number,
): (position: Position) => number {
  const getNoise = createNoise2D(seedrandom(seed));
  return ([x, y]) => {
    let sum = 0;
    let amplitude = 0.6;
    let frequency = 1 / wavelengthM;
    for (let octave = 0; octave < octaveCount; octave++) {
      sum += amplitude * getNoise(x * frequency + octave, y * frequency);
      amplitude *= 0.55;
      frequency *= 2.1;
    }
    return sum;
  };
}
