import defaults from 'lodash/defaults';
import type {GattClient} from '../../device/bluetooth';
import type {Clock} from '../../device/clock';
import type {
  CommandResponse,
  CommandResult,
} from '../../domain/sensors/commandResponse';
import {
  DEFAULT_TRAINER_CAPABILITIES,
  type TrainerCapabilities,
} from '../../domain/sensors/trainer';
import type {
  TrainerProtocol,
  TrainerRequest,
} from '../../domain/sensors/trainerProtocol';
import {ControlPoint} from './controlPoint';
import {readOptionalValue} from './readOptionalValue';

const RESPONSE_TIMEOUT_MS = 3000;

/** Exchanges the bytes of a trainer protocol over one connection. */
export class TrainerClient {
  private readonly controlPoint?: ControlPoint<CommandResponse>;
  private prefersFallback = false;

  constructor(
    private readonly gatt: GattClient,
    clock: Clock,
    readonly protocol: TrainerProtocol,
  ) {
    const {controlPoint: characteristic, decodeResponse} = protocol;
    this.controlPoint =
      decodeResponse &&
      new ControlPoint(gatt, clock, {
        characteristic,
        timeoutMs: RESPONSE_TIMEOUT_MS,
        decodeResponse,
      });
  }

  watchControlLoss(listener: () => void): void {
    const {status} = this.protocol;
    if (status) {
      this.gatt.subscribe(status.characteristic, bytes => {
        if (status.isControlLost(bytes)) {
          listener();
        }
      });
    }
  }

  async readCapabilities(): Promise<TrainerCapabilities> {
    const capabilities: Partial<TrainerCapabilities> = {};
    for (const source of this.protocol.capabilitySources ?? []) {
      const bytes = await readOptionalValue(this.gatt, source.characteristic);
      Object.assign(capabilities, bytes && source.readCapabilities(bytes));
    }
    return defaults(capabilities, DEFAULT_TRAINER_CAPABILITIES);
  }

  /** Sends each request after the response to the one before it, and stops at a failure. */
  async sendRequests(requests: TrainerRequest[]): Promise<CommandResult> {
    for (const request of requests) {
      const result = await this.sendRequest(request);
      if (result !== 'success' && !request.isOptional) {
        return result;
      }
    }
    return 'success';
  }

  private async sendRequest({
    bytes,
    fallbackBytes,
  }: TrainerRequest): Promise<CommandResult> {
    if (fallbackBytes === undefined || !this.prefersFallback) {
      const result = await this.sendCommand(bytes);
      const isRejected = result === 'invalidParameter' || result === 'failed';
      if (fallbackBytes === undefined || !isRejected) {
        return result;
      }
    }
    const fallbackResult = await this.sendCommand(fallbackBytes);
    this.prefersFallback = fallbackResult === 'success';
    return fallbackResult;
  }

  private async sendCommand(bytes: Uint8Array): Promise<CommandResult> {
    if (this.controlPoint) {
      const response = await this.controlPoint.sendCommand(bytes);
      return response?.result ?? 'failed';
    }
    try {
      await this.gatt.writeValue(this.protocol.controlPoint, bytes);
      return 'success';
    } catch {
      return 'failed';
    }
  }
}
