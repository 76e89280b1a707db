import type {FakeBluetooth} from '../../fakes/fakeBluetooth';
import {GlassesSimulator} from './glasses';
import {PedalSimulator} from './pedals';
import {GardiaSimulator, MageneSimulator, VariaSimulator} from './radars';
import type {Effort, SensorSimulator} from './sensorSimulator';
import {createAxsSimulator, Di2Simulator} from './shifting';
import {
  CadenceSimulator,
  FootpodSimulator,
  HeartRateSimulator,
  PowerMeterSimulator,
  SpeedSimulator,
} from './standardSensors';
import {
  AirspySimulator,
  createLongTpmsSimulator,
  createShortTpmsSimulator,
} from './tires';
import {
  FecTrainerSimulator,
  FtmsTrainerSimulator,
  WahooTrainerSimulator,
} from './trainers';

export type SensorName = keyof SimulatedSensors['devices'];

/** One simulated device per protocol, all measuring the same athlete. */
export class SimulatedSensors {
  readonly devices = {
    heartRate: new HeartRateSimulator(),
    powerMeter: new PowerMeterSimulator(),
    leftPedal: new PedalSimulator('left'),
    rightPedal: new PedalSimulator('right'),
    speed: new SpeedSimulator(),
    cadence: new CadenceSimulator(),
    footpod: new FootpodSimulator(),
    trainer: new FtmsTrainerSimulator(),
    tacxTrainer: new FecTrainerSimulator(),
    wahooTrainer: new WahooTrainerSimulator(),
    radar: new VariaSimulator(),
    gardiaRadar: new GardiaSimulator(),
    mageneRadar: new MageneSimulator(),
    shifting: new Di2Simulator(),
    axsShifting: createAxsSimulator(),
    tire: new AirspySimulator(),
    longTpms: createLongTpmsSimulator(),
    shortTpms: createShortTpmsSimulator(),
    glasses: new GlassesSimulator(),
  };
  /** Without its own `speedMs`, the sensors measure the simulated rider's speed. */
  effort: Effort = {hr: 140, powerW: 200, cadence: 90};
  /** While true, the effort and the gears change as on rolling terrain. */
  isEffortVarying = false;
  private readonly simulators: SensorSimulator[] = Object.values(this.devices);
  private elapsedS = 0;

  constructor(private readonly bluetooth: FakeBluetooth) {
    bluetooth.peripherals.push(...this.simulators);
  }

  advanceSecond(riderSpeedMs: number): void {
    if (this.isEffortVarying) {
      this.varyEffort(this.elapsedS++);
    }
    if (this.bluetooth.isScanning()) {
      this.bluetooth.emitAdvertisements();
    }
    for (const simulator of this.simulators) {
      if (simulator.isConnected()) {
        simulator.advanceSecond?.({speedMs: riderSpeedMs, ...this.effort});
      }
    }
  }

  private varyEffort(timeS: number): void {
    const terrain = Math.sin(timeS / 47) + 0.5 * Math.sin(timeS / 13);
    const {powerMeter, shifting} = this.devices;
    this.effort = {
      hr: Math.round(146 + 14 * Math.sin((timeS - 20) / 47)),
      powerW: Math.round(215 + 55 * terrain + 12 * Math.sin(timeS * 1.3)),
      cadence: Math.round(88 - 5 * terrain),
    };
    powerMeter.leftBalancePct = Math.round(51 + terrain);
    shifting.frontGear = terrain > 1 ? 1 : 2;
    shifting.rearGear = Math.round(7 - 2 * terrain);
  }
}
