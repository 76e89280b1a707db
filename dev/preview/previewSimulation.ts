import {
  createRuntimeLoader,
  type RuntimeLoader,
} from '../../src/controllers/createRuntimeLoader';
import type {FakeDevice} from '../fakes/fakeDevice';
import {Simulation} from '../simulators/simulation';

/** A simulation that follows real time. */
export class PreviewSimulation extends Simulation {
  /** Simulated seconds per real second. Browser tests set 0 and advance time themselves. */
  timeFactor = 1;
  readonly loadRuntime: RuntimeLoader;

  constructor(device: FakeDevice) {
    super(device);
    this.loadRuntime = createRuntimeLoader(device);
    setInterval(() => this.advanceTime(this.timeFactor), 1000);
  }
}

/** One group of buttons in the simulator panel. */
export interface ControlGroup {
  title: string;
  /** By button label, which must be unique in the panel. */
  actions: Record<string, (simulation: PreviewSimulation) => unknown>;
}
