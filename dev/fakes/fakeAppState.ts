import type {AppStateMonitor} from '../../src/device/appState';
import {ObservableFlag} from './observableFlag';

export class FakeAppState extends ObservableFlag implements AppStateMonitor {
  isInForeground(): boolean {
    return this.value;
  }

  setInForeground(isInForeground: boolean): void {
    this.setValue(isInForeground);
  }
}
