import type {SoundName, SoundPlayer} from '../../src/device/soundPlayer';

export class FakeSoundPlayer implements SoundPlayer {
  readonly playedSounds: SoundName[] = [];

  async playSound(name: SoundName): Promise<void> {
    this.playedSounds.push(name);
  }
}
