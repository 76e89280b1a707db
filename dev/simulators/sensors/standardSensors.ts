import {encodeInteger} from '../../../src/domain/sensors/bytes';
import {RevolutionCounter} from './revolutionCounter';
import {type Effort, encodeUint16, SensorSimulator} from './sensorSimulator';

const CRANK_LENGTH_M = 0.1725;
const PEAK_TO_MEAN_TORQUE = 1.9;

export class HeartRateSimulator extends SensorSimulator {
  constructor() {
    super({name: 'Chest strap 5120', serviceUuids: ['180d'], batteryPct: 82});
    this.addService('180d', {'2a37': {}});
  }

  advanceSecond({hr}: Effort): void {
    if (hr !== undefined) {
      this.sendNotification('2a37', [0x06, ...encodeInteger(hr, 'uint8')]);
    }
  }
}

export class PowerMeterSimulator extends SensorSimulator {
  leftBalancePct = 52;
  /** The result code of a zero offset: 1 is success, 4 is failure. */
  calibrationResult = 1;
  private readonly crank = new RevolutionCounter();

  constructor() {
    super({name: 'Power pedals 884', serviceUuids: ['1818'], batteryPct: 71});
    this.addService('1818', {
      '2a63': {},
      '2a65': {readValue: () => [0x79, 0x02, 0x00, 0x00]},
      '2a66': {onWrite: ([opcode]) => this.answerCommand(opcode)},
    });
  }

  advanceSecond({powerW, cadence}: Effort): void {
    if (powerW === undefined) {
      return;
    }
    const power = encodeInteger(powerW, 'int16');
    if (cadence === undefined) {
      this.sendNotification('2a63', [0x00, 0x00, ...power]);
      return;
    }
    const torqueNm = cadence && powerW / ((2 * Math.PI * cadence) / 60);
    const peakAngleDeg = Math.round(70 + cadence / 4);
    // The flags select left balance, crank data, extreme forces, angles and dead spots.
    this.sendNotification('2a63', [
      ...encodeUint16(0x0763),
      ...power,
      2 * this.leftBalancePct,
      ...this.crank.advanceCrank(cadence),
      ...encodeUint16((PEAK_TO_MEAN_TORQUE * torqueNm) / CRANK_LENGTH_M),
      ...encodeInteger(-30, 'int16'),
      ...encodeInteger(peakAngleDeg + 270 * 4096, 'uint24'),
      ...encodeUint16(peakAngleDeg - 80),
      ...encodeUint16(peakAngleDeg + 105),
    ]);
  }

  private answerCommand(opcode: number): void {
    const result = this.calibrationResult;
    const offset = result === 1 ? encodeInteger(-12, 'int16') : [];
    this.sendNotification('2a66', [0x20, opcode, result, ...offset]);
  }
}

export class SpeedSimulator extends SensorSimulator {
  /** While true, the sensor sees no revolutions. */
  hasSlippedMagnet = false;
  private readonly wheel = new RevolutionCounter();

  constructor() {
    super({name: 'Speed 40211', serviceUuids: ['1816'], batteryPct: 93});
    this.addService('1816', {'2a5b': {}, '2a5c': {readValue: () => [1, 0]}});
  }

  advanceSecond({speedMs = 0}: Effort): void {
    const wheel = this.wheel.advanceWheel(this.hasSlippedMagnet ? 0 : speedMs);
    this.sendNotification('2a5b', [0x01, ...wheel]);
  }
}

export class CadenceSimulator extends SensorSimulator {
  private readonly crank = new RevolutionCounter();

  constructor() {
    super({name: 'Cadence 40577', serviceUuids: ['1816'], batteryPct: 88});
    this.addService('1816', {'2a5b': {}, '2a5c': {readValue: () => [2, 0]}});
  }

  advanceSecond({cadence}: Effort): void {
    if (cadence !== undefined) {
      const crank = this.crank.advanceCrank(cadence);
      this.sendNotification('2a5b', [0x02, ...crank]);
    }
  }
}

export class FootpodSimulator extends SensorSimulator {
  constructor() {
    super({name: 'Footpod 2290', serviceUuids: ['1814'], batteryPct: 77});
    this.addService('1814', {'2a53': {}});
  }

  advanceSecond({speedMs, cadence}: Effort): void {
    if (cadence !== undefined) {
      this.sendNotification('2a53', [
        0x05,
        ...encodeUint16(256 * (speedMs ?? 0)),
        ...encodeInteger(speedMs === 0 ? 0 : cadence, 'uint8'),
        ...encodeUint16(cadence && (100 * 60 * (speedMs ?? 0)) / cadence),
      ]);
    }
  }
}
