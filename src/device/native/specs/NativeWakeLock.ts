import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  acquire(): void;
  release(): void;
}

// Null on iOS, which has no wake locks.
export default TurboModuleRegistry.get<Spec>('WakeLock');
