import type {KeepAwake} from '../../src/device/keepAwake';

export class FakeKeepAwake implements KeepAwake {
  isScreenAwake = false;

  setScreenAwake(isAwake: boolean): void {
    this.isScreenAwake = isAwake;
  }
}
