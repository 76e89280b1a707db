import {encodeInteger} from '../../../src/domain/sensors/bytes';
import {RevolutionCounter} from './revolutionCounter';
import {type Effort, encodeUint16, SensorSimulator} from './sensorSimulator';

const SIDES = {
  left: {name: 'Pedal 2207 L', location: 7, powerFraction: 0.55},
  right: {name: 'Pedal 2207 R', location: 8, powerFraction: 0.45},
};

/** One unit of a power meter that appears as two sensors. */
export class PedalSimulator extends SensorSimulator {
  /** The value of its Sensor Location characteristic. */
  location: number;
  /** Feature bits 20 and 21: 0 is unspecified, 1 is not distributed, 2 is distributed. */
  distributedSupport = 2;
  /** The part of the rider's power that it reports. */
  powerFraction: number;
  /** Set for a unit that is linked to the other one. */
  leftBalancePct?: number;
  private readonly crank = new RevolutionCounter();

  constructor(side: keyof typeof SIDES) {
    const {name, location, powerFraction} = SIDES[side];
    super({name, serviceUuids: ['1818'], batteryPct: 64});
    this.location = location;
    this.powerFraction = powerFraction;
    this.addService('1818', {
      '2a5d': {readValue: () => [this.location]},
      '2a63': {},
      '2a65': {readValue: () => [0x09, 0, 0x10 * this.distributedSupport, 0]},
    });
  }

  advanceSecond({powerW = 0, cadence = 0}: Effort): void {
    const balance = this.leftBalancePct ? [2 * this.leftBalancePct] : [];
    // The flags select crank data, with or without left balance.
    this.sendNotification('2a63', [
      ...encodeUint16(this.leftBalancePct ? 0x0023 : 0x0020),
      ...encodeInteger(this.powerFraction * powerW, 'int16'),
      ...balance,
      ...this.crank.advanceCrank(cadence),
    ]);
  }
}
