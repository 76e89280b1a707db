import type {Connectivity} from '../../src/device/connectivity';
import {ObservableFlag} from './observableFlag';

export class FakeConnectivity extends ObservableFlag implements Connectivity {
  isOnline(): boolean {
    return this.value;
  }

  setOnline(isOnline: boolean): void {
    this.setValue(isOnline);
  }
}
