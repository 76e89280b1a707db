import isEqual from 'lodash/isEqual';
import {selectActiveBike} from '../../core/slices/bikes.slice';
import {selectProfile} from '../../core/slices/profile.slice';
import type {CommandResult} from '../../domain/sensors/commandResponse';
import {
  clampTarget,
  DEFAULT_TRAINER_CAPABILITIES,
  getNeutralTarget,
  type TrainerState,
  type TrainerStatus,
  type TrainerTarget,
} from '../../domain/sensors/trainer';
import type {TrainerSetup} from '../../domain/sensors/trainerProtocol';
import type {ControllerContext} from '../controllerContext';
import type {TrainerClient} from './trainerClient';

const TARGET_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 5000;

/**
 * Brings a connected trainer to the newest target: one command at a time, and at
 * most one target a second. It takes control only once there is a target.
 */
export class TrainerSession {
  private capabilities = DEFAULT_TRAINER_CAPABILITIES;
  private status: TrainerStatus = 'requesting';
  private requestedTarget?: TrainerTarget;
  private acceptedTarget?: TrainerTarget;
  private hasControl = false;
  private isBusy = true;
  private isClosed = false;

  constructor(
    private readonly context: ControllerContext,
    private readonly client: TrainerClient,
    private readonly onChange: () => void,
  ) {}

  async openSession(): Promise<void> {
    this.client.watchControlLoss(() => {
      this.resetControl();
      this.setStatus('lost');
    });
    this.capabilities = await this.client.readCapabilities();
    this.onChange();
    this.resumeSending();
  }

  closeSession(): void {
    this.isClosed = true;
  }

  getState(): Omit<TrainerState, 'sensorId'> {
    const {capabilities} = this;
    const target = this.getClampedTarget();
    if (target === undefined) {
      return {capabilities, status: 'idle'};
    }
    if (isEqual(target, this.acceptedTarget)) {
      return {capabilities, target, status: 'controlling'};
    }
    const isSupported = capabilities.modes.includes(target.mode);
    const status = isSupported ? this.status : 'unsupported';
    return {capabilities, target, status};
  }

  setTarget(target: TrainerTarget | undefined): void {
    this.requestedTarget = target;
    this.sendPendingTarget();
  }

  private getClampedTarget(): TrainerTarget | undefined {
    const {requestedTarget, capabilities} = this;
    return requestedTarget && clampTarget(requestedTarget, capabilities);
  }

  /** A trainer holds its last target, so clearing the target sends a neutral one. */
  private findPendingTarget(): TrainerTarget | undefined {
    const {acceptedTarget, capabilities} = this;
    const target =
      this.getClampedTarget() ??
      (acceptedTarget && getNeutralTarget(capabilities));
    const isSupported = target && capabilities.modes.includes(target.mode);
    return isSupported && !isEqual(target, acceptedTarget) ? target : undefined;
  }

  private resumeSending(): void {
    this.isBusy = false;
    this.sendPendingTarget();
  }

  private async sendPendingTarget(): Promise<void> {
    if (this.isBusy || this.isClosed || !this.findPendingTarget()) {
      return;
    }
    this.isBusy = true;
    let result = await this.applyTarget();
    if (result === 'controlNotPermitted') {
      this.resetControl();
      result = await this.applyTarget();
    }
    const isAccepted = result === 'success';
    this.setStatus(isAccepted ? 'controlling' : 'failed');
    this.context.device.clock.setTimeout(
      () => this.resumeSending(),
      isAccepted ? TARGET_INTERVAL_MS : RETRY_DELAY_MS,
    );
  }

  private async applyTarget(): Promise<CommandResult> {
    const {client} = this;
    if (!this.hasControl) {
      const requests = client.protocol.listStartRequests(this.getSetup());
      const startResult = await client.sendRequests(requests);
      if (startResult !== 'success') {
        return startResult;
      }
      this.hasControl = true;
    }
    // The target may have changed while control was being granted.
    const target = this.findPendingTarget();
    const result = await client.sendRequests(
      target ? client.protocol.listTargetRequests(target, this.getSetup()) : [],
    );
    if (result === 'success') {
      this.acceptedTarget = target;
    }
    return result;
  }

  private resetControl(): void {
    this.hasControl = false;
    this.acceptedTarget = undefined;
  }

  private setStatus(status: TrainerStatus): void {
    this.status = status;
    this.onChange();
  }

  private getSetup(): TrainerSetup {
    const state = this.context.store.getState();
    return {
      bike: selectActiveBike(state),
      weightKg: selectProfile(state).weightKg,
      capabilities: this.capabilities,
      currentMode: this.acceptedTarget?.mode,
    };
  }
}
