/** Each name has a WAV file in assets/sounds. */
export type SoundName = 'lap' | 'pause' | 'resume';

export interface SoundPlayer {
  /** Resolves when the sound has finished. */
  playSound(name: SoundName): Promise<void>;
}
