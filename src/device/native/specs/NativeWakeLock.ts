import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

// Codegen also emits Objective-C for this, where a method named `release` does not compile.
export interface Spec extends TurboModule {
  acquireLock(): void;
  releaseLock(): void;
}

// Null on iOS, which has no wake locks.
export default TurboModuleRegistry.get<Spec>('WakeLock');
