import isEqual from 'lodash/isEqual';
import {
  selectTrainer,
  updateSensorStatus,
} from '../../core/slices/sensorStatus.slice';
import type {
  TrainerMode,
  TrainerState,
  TrainerTarget,
} from '../../domain/sensors/trainer';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from '../recording/recordingController';
import type {SensorController} from './sensorController';
import type {SensorEvent} from './sensorLink';
import {TrainerClient} from './trainerClient';
import {TrainerSession} from './trainerSession';

/** Holds the trainer's target, and restores it whenever the trainer connects. */
export class TrainerController {
  private target?: TrainerTarget;
  private readonly lastTargets: Record<TrainerMode, TrainerTarget> = {
    power: {mode: 'power', powerW: 150},
    resistance: {mode: 'resistance', levelPct: 20},
    grade: {mode: 'grade', gradePct: 0},
  };
  /** By sensor id. Of several connected trainers, the first one is controlled. */
  private readonly sessions = new Map<string, TrainerSession>();

  constructor(
    private readonly context: ControllerContext,
    sensors: SensorController,
    recorder: RecordingController,
  ) {
    sensors.subscribe(event => this.handleSensorEvent(event));
    recorder.subscribe(event => {
      if (event.type === 'closed') {
        this.clearTarget();
      }
    });
  }

  /** Absent while no controllable trainer is connected. */
  getState(): TrainerState | undefined {
    const [sensorId] = this.sessions.keys();
    const session = this.sessions.get(sensorId);
    return session && {sensorId, ...session.getState()};
  }

  /** Safe to call at any rate, and without a trainer. */
  setTarget(target: TrainerTarget): void {
    this.target = target;
    this.lastTargets[target.mode] = target;
    this.updateSession();
  }

  /** Returns to the last target of `mode`, or starts with an easy one. */
  setMode(mode: TrainerMode): void {
    this.setTarget(this.lastTargets[mode]);
  }

  /** Lets the rider pedal freely, as on a flat road. */
  clearTarget(): void {
    this.target = undefined;
    this.updateSession();
  }

  private handleSensorEvent(event: SensorEvent): void {
    if (event.type === 'connected') {
      const protocol = event.protocols.find(
        ({trainer}) =>
          trainer && event.gatt.hasCharacteristic(trainer.controlPoint),
      )?.trainer;
      if (protocol) {
        const {clock} = this.context.device;
        const client = new TrainerClient(event.gatt, clock, protocol);
        this.openSession(event.sensorId, client);
      }
    } else if (event.type === 'disconnected') {
      this.sessions.get(event.sensorId)?.closeSession();
      if (this.sessions.delete(event.sensorId)) {
        this.updateSession();
      }
    }
  }

  private openSession(sensorId: string, client: TrainerClient): void {
    const session = new TrainerSession(this.context, client, () =>
      this.publishState(),
    );
    this.sessions.set(sensorId, session);
    session.openSession();
    this.updateSession();
  }

  private updateSession(): void {
    const [session] = this.sessions.values();
    session?.setTarget(this.target);
    this.publishState();
  }

  private publishState(): void {
    const {store} = this.context;
    const trainer = this.getState();
    if (!isEqual(trainer, selectTrainer(store.getState()))) {
      store.dispatch(updateSensorStatus({trainer}));
    }
  }
}
