import {selectActiveBike} from '../../core/slices/bikes.slice';
import {selectPreferredSourceIds} from '../../core/slices/sensors.slice';
import type {Interval} from '../../domain/activity/statistics';
import {createRiderModel} from '../../domain/estimatedPower';
import type {SensorReadings} from '../../domain/recording/readings';
import {resolveGears} from '../../domain/sensors/gears';
import {mergePowerPairs} from '../../domain/sensors/powerPair';
import type {RadarCar} from '../../domain/sensors/radar';
import type {SensorSnapshot} from '../../domain/sensors/sensorSnapshot';
import {
  addSensorInterval,
  completeSensorLap,
  EMPTY_SENSOR_TOTALS,
  type SensorTotals,
} from '../../domain/sensors/sensorStatistics';
import {
  appliesToSport,
  createSensorReadings,
  type LiveSensor,
  resolveSources,
  type Sources,
} from '../../domain/sensors/sources';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {RecorderEvent, RecorderState} from '../recording/recorderEvent';
import type {RadarController} from './radarController';
import type {SensorController} from './sensorController';
import type {TrainerController} from './trainerController';

const PROGRESS_KEY = 'sensors';

interface Controllers extends BaseControllers {
  radar: RadarController;
  sensors: SensorController;
  trainer: TrainerController;
}

/** Reads the sensors once a second, for the sample, the totals and the tiles. */
export class SensorRecorder {
  private devices: LiveSensor[] = [];
  private sources: Sources = {};
  private totals = EMPTY_SENSOR_TOTALS;
  /** The cars that have passed since the previous sample. */
  private passedCars: RadarCar[] = [];

  constructor(
    private readonly context: ControllerContext,
    private readonly controllers: Controllers,
  ) {}

  attachToRecorder(): void {
    const {radar, recorder, sensors, snapshots} = this.controllers;
    recorder.addReadingSource(state => this.readSensors(state));
    recorder.subscribe(event => this.handleRecorderEvent(event));
    snapshots.addSource(() => ({sensors: this.createSnapshot()}));
    sensors.subscribe(event => {
      if (event.type === 'measured') {
        recorder.advanceTime();
      }
    });
    radar.passes.subscribe(car => {
      if (recorder.getState()?.recording.status === 'recording') {
        this.passedCars.push(car);
      }
    });
  }

  private readSensors({activity}: RecorderState): SensorReadings {
    const {sport, athlete} = activity;
    const state = this.context.store.getState();
    this.devices = this.controllers.sensors
      .listLiveSensors()
      .filter(({type}) => appliesToSport(type, sport));
    if (this.devices.length === 0) {
      this.sources = {};
      return {};
    }
    this.sources = resolveSources(
      mergePowerPairs(this.devices),
      selectPreferredSourceIds(state),
    );
    const model = createRiderModel(selectActiveBike(state), athlete.weightKg);
    const radar = appliesToSport('radar', sport)
      ? this.controllers.radar.getState()
      : undefined;
    return {
      ...createSensorReadings(this.sources, sport, model),
      radarCars: radar?.cars.length,
      passedCarCount: radar && this.passedCars.length,
    };
  }

  private handleRecorderEvent(event: RecorderEvent): void {
    if (event.type === 'opened') {
      this.resetState(event.progress[PROGRESS_KEY] as SensorTotals | undefined);
    } else if (event.type === 'sampleAdded' && this.devices.length > 0) {
      this.addInterval(event.interval);
    } else if (event.type === 'lapCompleted') {
      this.saveTotals(completeSensorLap(this.totals));
    }
  }

  private resetState(totals = EMPTY_SENSOR_TOTALS): void {
    this.devices = [];
    this.sources = {};
    this.totals = totals;
    this.passedCars = [];
  }

  private addInterval({sample, durationS}: Interval): void {
    const {power, shifting} = this.sources;
    this.saveTotals(
      addSensorInterval(this.totals, {
        sample,
        durationS,
        leftBalancePct: power?.leftBalancePct,
        gears: shifting?.gears,
        passedCars: this.passedCars.splice(0),
      }),
    );
  }

  private saveTotals(totals: SensorTotals): void {
    this.totals = totals;
    this.controllers.recorder.saveProgress(PROGRESS_KEY, totals);
  }

  private createSnapshot(): SensorSnapshot {
    const {devices, sources, totals, controllers} = this;
    const position = sources.shifting?.gears;
    const bike = selectActiveBike(this.context.store.getState());
    return {
      devices,
      sources,
      totals,
      gears: position && resolveGears(position, bike),
      radar: controllers.radar.getState(),
      trainer: controllers.trainer.getState(),
    };
  }
}
