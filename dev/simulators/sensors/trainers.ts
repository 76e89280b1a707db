import {readInteger} from '../../../src/domain/sensors/bytes';
import {calculateFecChecksum} from '../../../src/domain/sensors/protocols/tacxFec';
import type {TrainerTarget} from '../../../src/domain/sensors/trainer';
import {RevolutionCounter} from './revolutionCounter';
import {type Effort, encodeUint16, SensorSimulator} from './sensorSimulator';

const FEC_UUID_SUFFIX = '-b5a3-f393-e0a9-e50e24dcca9e';
const WAHOO_CONTROL_UUID = 'a026e005-0a7d-4ab3-97fa-f1500f9feb8b';
const FTMS_RESULTS = {success: 1, invalidParameter: 3, controlNotPermitted: 5};

function readInt16(bytes: Uint8Array, offset: number): number {
  return readInteger(bytes, offset, 'int16') ?? 0;
}

class TrainerSimulator extends SensorSimulator {
  /** The last target that the trainer accepted on this connection. */
  target?: TrainerTarget;
  protected isControlled = false;

  closeConnection(): void {
    super.closeConnection();
    this.target = undefined;
    this.isControlled = false;
  }

  /** In fixed-power mode, a rider who pedals at all produces the target. */
  protected getPowerW({powerW = 0}: Effort): number {
    return powerW > 0 && this.target?.mode === 'power'
      ? this.target.powerW
      : powerW;
  }
}

/** Its ranges are 0 to 800 W and resistance levels 0 to 20. */
export class FtmsTrainerSimulator extends TrainerSimulator {
  /** The size in bytes of the resistance parameter that it accepts. */
  resistanceSize = 2;
  /** The target bits of its feature characteristic: resistance, power and simulation. */
  targetFeatures = 0x200c;
  grantsControl = true;

  constructor() {
    super({name: 'Smart trainer 3F1', serviceUuids: ['1826']});
    this.addService('1826', {
      '2acc': {
        readValue: () =>
          [0x4002, 0, this.targetFeatures, 0].flatMap(encodeUint16),
      },
      '2ad6': {readValue: () => [0, 200, 1].flatMap(encodeUint16)},
      '2ad8': {readValue: () => [0, 800, 1].flatMap(encodeUint16)},
      '2ad2': {},
      '2ada': {},
      '2ad9': {
        onWrite: bytes =>
          this.sendNotification('2ad9', [
            0x80,
            bytes[0],
            this.runCommand(bytes),
          ]),
      },
    });
  }

  advanceSecond(effort: Effort): void {
    const {speedMs, cadence = 0, powerW} = effort;
    // Like some real trainers, it splits a record over two notifications.
    if (powerW !== undefined) {
      const fields = [0x0045, 2 * cadence, this.getPowerW(effort)];
      this.sendNotification('2ad2', fields.flatMap(encodeUint16));
    }
    if (speedMs !== undefined) {
      this.sendNotification('2ad2', [0, 360 * speedMs].flatMap(encodeUint16));
    }
  }

  /** Hands control to another app. Not every trainer reports that. */
  revokeControl({isReported = true} = {}): void {
    this.isControlled = false;
    if (isReported) {
      this.sendNotification('2ada', [0xff]);
    }
  }

  private runCommand(bytes: Uint8Array): number {
    const [opcode] = bytes;
    this.isControlled ||= opcode === 0x00 && this.grantsControl;
    if (!this.isControlled) {
      return FTMS_RESULTS.controlNotPermitted;
    }
    if (opcode === 0x04 && bytes.length !== 1 + this.resistanceSize) {
      return FTMS_RESULTS.invalidParameter;
    }
    if (opcode === 0x04) {
      this.target = {mode: 'resistance', levelPct: bytes[1] / 2};
    } else if (opcode === 0x05) {
      this.target = {mode: 'power', powerW: readInt16(bytes, 1)};
    } else if (opcode === 0x11) {
      this.target = {mode: 'grade', gradePct: readInt16(bytes, 3) / 100};
    }
    return FTMS_RESULTS.success;
  }
}

export class FecTrainerSimulator extends TrainerSimulator {
  constructor() {
    const serviceUuid = `6e40fec1${FEC_UUID_SUFFIX}`;
    super({name: 'Tacx Neo 18204', serviceUuids: [serviceUuid]});
    this.addService(serviceUuid, {
      [`6e40fec2${FEC_UUID_SUFFIX}`]: {},
      [`6e40fec3${FEC_UUID_SUFFIX}`]: {
        onWrite: bytes => this.runCommand(bytes.subarray(4)),
      },
    });
  }

  advanceSecond(effort: Effort): void {
    const {speedMs = 0, cadence = 0xff} = effort;
    const speed = encodeUint16(1000 * speedMs);
    const power = encodeUint16(this.getPowerW(effort));
    this.sendPage([0x10, 0x19, 0, 0, ...speed, 0xff, 0x24]);
    this.sendPage([0x19, 0, Math.round(cadence), 0, 0, ...power, 0x30]);
  }

  private sendPage(page: number[]): void {
    const content = [0xa4, 0x09, 0x4e, 0x05, ...page];
    const frame = [...content, calculateFecChecksum(content)];
    this.sendNotification(`6e40fec2${FEC_UUID_SUFFIX}`, frame);
  }

  private runCommand(page: Uint8Array): void {
    if (page[0] === 0x30) {
      this.target = {mode: 'resistance', levelPct: page[7] / 2};
    } else if (page[0] === 0x31) {
      this.target = {mode: 'power', powerW: readInt16(page, 6) / 4};
    } else if (page[0] === 0x33) {
      const gradePct = (readInt16(page, 5) - 20_000) / 100;
      this.target = {mode: 'grade', gradePct};
    }
  }
}

export class WahooTrainerSimulator extends TrainerSimulator {
  private readonly wheel = new RevolutionCounter(2048);

  constructor() {
    super({name: 'KICKR 6A20', serviceUuids: ['1818']});
    this.addService('1818', {
      '2a63': {},
      [WAHOO_CONTROL_UUID]: {onWrite: bytes => this.runCommand(bytes)},
    });
  }

  advanceSecond(effort: Effort): void {
    this.sendNotification('2a63', [
      ...encodeUint16(0x0010),
      ...encodeUint16(this.getPowerW(effort)),
      ...this.wheel.advanceWheel(effort.speedMs ?? 0),
    ]);
  }

  private runCommand(bytes: Uint8Array): void {
    const [opcode] = bytes;
    const value = readInteger(bytes, 1, 'uint16') ?? 0;
    this.isControlled ||= opcode === 0x20;
    if (!this.isControlled) {
      return;
    }
    if (opcode === 0x40) {
      const levelPct = Math.round(100 * (1 - value / 16_383));
      this.target = {mode: 'resistance', levelPct};
    } else if (opcode === 0x42) {
      this.target = {mode: 'power', powerW: value};
    } else if (opcode === 0x43) {
      this.target = {mode: 'grade', gradePct: 0};
    } else if (opcode === 0x46 && this.target?.mode === 'grade') {
      const gradePct = Math.round(1000 * (value / 32_768 - 1)) / 10;
      this.target = {mode: 'grade', gradePct};
    }
    this.sendNotification(WAHOO_CONTROL_UUID, [0x01, opcode]);
  }
}
