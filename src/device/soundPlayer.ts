/** Each name has a WAV file in assets/sounds. */
export type SoundName =
  | 'countdown'
  | 'lap'
  | 'pause'
  | 'radarCar'
  | 'radarClear'
  | 'radarClose'
  | 'resume'
  | 'stepStart'
  | 'warning';

export interface SoundPlayer {
  /** Resolves when the sound has finished. */
  playSound(name: SoundName): Promise<void>;
}
