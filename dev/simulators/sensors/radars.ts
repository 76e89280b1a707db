import sum from 'lodash/sum';
import {encodeInteger} from '../../../src/domain/sensors/bytes';
import {encodeUint16, SensorSimulator} from './sensorSimulator';

const VARIA_UUID_SUFFIX = '-667b-11e3-949a-0800200c9a66';
const GARDIA_UUID_SUFFIX = '-00b0-4240-ba50-05ca45bf8abc';
const MAGENE_UUID_SUFFIX = '-0a4d-11e9-ab14-d663bd873d93';
const FAST_CLOSING_SPEED_MS = 18;

interface Car {
  trackId: number;
  distanceM: number;
  closingSpeedMs: number;
}

function packFields(values: number[], bitCount: number): number {
  return sum(
    values.map((value, index) => Math.round(value) * 2 ** (bitCount * index)),
  );
}

function encodeAntPage(page: number, cars: Car[]): number[] {
  const threatLevels = cars.map(car =>
    car.closingSpeedMs >= FAST_CLOSING_SPEED_MS ? 2 : 1,
  );
  const distances = cars.map(car => car.distanceM / 3.125);
  const speeds = cars.map(car => car.closingSpeedMs / 3.04);
  return [
    page,
    packFields(threatLevels, 2),
    0,
    ...encodeInteger(packFields(distances, 6), 'uint24'),
    ...encodeUint16(packFields(speeds, 4)),
  ];
}

abstract class RadarSimulator extends SensorSimulator {
  protected cars: Car[] = [];
  private carCount = 0;

  /** Reports the car at once. It then closes in each second until it has passed. */
  sendCar({distanceM = 140, closingSpeedMs = 10} = {}): void {
    this.cars.push({trackId: this.carCount++ % 64, distanceM, closingSpeedMs});
    this.sendTargets();
  }

  advanceSecond(): void {
    this.cars = this.cars
      .map(car => ({...car, distanceM: car.distanceM - car.closingSpeedMs}))
      .filter(car => car.distanceM > 0);
    this.sendTargets();
  }

  protected encodeAntPages(): number[][] {
    return [
      encodeAntPage(0x30, this.cars.slice(0, 4)),
      encodeAntPage(0x31, this.cars.slice(4, 8)),
    ];
  }

  abstract sendTargets(): void;
}

export class VariaSimulator extends RadarSimulator {
  constructor() {
    super({name: 'RTL515 30417', serviceUuids: ['fe1f'], batteryPct: 58});
    this.addService(`6a4e3200${VARIA_UUID_SUFFIX}`, {
      [`6a4e3203${VARIA_UUID_SUFFIX}`]: {onSubscribe: () => this.sendTargets()},
    });
  }

  sendTargets(): void {
    const records = this.cars.map(car => [
      0x80 + car.trackId,
      Math.round(car.distanceM),
      Math.round(3.6 * car.closingSpeedMs),
    ]);
    const uuid = `6a4e3203${VARIA_UUID_SUFFIX}`;
    this.sendNotification(uuid, [0x42, ...records.slice(0, 6).flat()]);
    if (records.length > 6) {
      this.sendNotification(uuid, [0x44, ...records.slice(6, 12).flat()]);
    }
  }
}

export class GardiaSimulator extends RadarSimulator {
  constructor() {
    super({name: 'Gardia R300L', batteryPct: 66});
    this.addService(`f3641400${GARDIA_UUID_SUFFIX}`, {
      [`f3641401${GARDIA_UUID_SUFFIX}`]: {
        onSubscribe: () => this.sendTargets(),
      },
    });
  }

  sendTargets(): void {
    const packet = [...this.encodeAntPages().flat(), 0x00, 0x08, 0x02, 0x00];
    this.sendNotification(`f3641401${GARDIA_UUID_SUFFIX}`, packet);
  }
}

export class MageneSimulator extends RadarSimulator {
  private isStarted = false;

  constructor() {
    const serviceUuid = `8ce5cc01${MAGENE_UUID_SUFFIX}`;
    super({name: '31877-5', serviceUuids: [serviceUuid], batteryPct: 74});
    this.addService(serviceUuid, {
      [`8ce5cc02${MAGENE_UUID_SUFFIX}`]: {
        onWrite: bytes => {
          this.isStarted = bytes[2] === 0x01;
          this.sendTargets();
        },
      },
    });
  }

  closeConnection(): void {
    super.closeConnection();
    this.isStarted = false;
  }

  sendTargets(): void {
    for (const page of this.isStarted ? this.encodeAntPages() : []) {
      const packet = [0x57, 0x09, 0x00, ...page];
      this.sendNotification(`8ce5cc02${MAGENE_UUID_SUFFIX}`, packet);
    }
  }
}
