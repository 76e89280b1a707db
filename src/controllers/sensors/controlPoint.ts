import type {GattClient} from '../../device/bluetooth';
import type {Clock} from '../../device/clock';
import {Emitter, type Unsubscribe} from '../../device/emitter';
import type {CommandResponse} from '../../domain/sensors/commandResponse';
import type {Characteristic} from '../../domain/sensors/gatt';

interface ControlPointOptions<Response> {
  characteristic: Characteristic;
  timeoutMs: number;
  decodeResponse(bytes: Uint8Array): Response | undefined;
}

/** A characteristic that answers each written command with an indication. */
export class ControlPoint<Response extends CommandResponse> {
  readonly unsubscribe: Unsubscribe;
  private readonly responses = new Emitter<Response | undefined>();

  constructor(
    private readonly gatt: GattClient,
    private readonly clock: Clock,
    private readonly options: ControlPointOptions<Response>,
  ) {
    this.unsubscribe = gatt.subscribe(options.characteristic, bytes =>
      this.responses.emit(options.decodeResponse(bytes)),
    );
  }

  /** Returns nothing if the write fails or times out. Send one command at a time. */
  sendCommand(bytes: Uint8Array): Promise<Response | undefined> {
    const {characteristic, timeoutMs} = this.options;
    return new Promise(resolve => {
      const cancelTimeout = this.clock.setTimeout(resolveCommand, timeoutMs);
      const unsubscribe = this.responses.subscribe(response => {
        if (response?.requestOpcode === bytes[0]) {
          resolveCommand(response);
        }
      });

      function resolveCommand(response?: Response): void {
        cancelTimeout();
        unsubscribe();
        resolve(response);
      }

      this.gatt.writeValue(characteristic, bytes).catch(() => resolveCommand());
    });
  }
}
