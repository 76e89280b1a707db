import {observeStore} from '../../core/observeStore';
import {selectMetricText} from '../../core/selectors/metrics';
import {selectUnits} from '../../core/slices/profile.slice';
import {selectGlassesSettings} from '../../core/slices/sensors.slice';
import {selectTier} from '../../core/slices/subscription.slice';
import {resolveMetric} from '../../domain/metrics/catalog';
import {isMetricLocked} from '../../domain/metrics/metricAccess';
import {getThreatLevel} from '../../domain/sensors/radar';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';
import type {AudioCue} from '../audio/audioQueue';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import {GlassesDisplay} from './glassesDisplay';
import type {RadarController} from './radarController';
import type {SensorController} from './sensorController';
import type {SensorEvent} from './sensorLink';

const CUE_DURATION_MS = 6000;

interface Controllers extends BaseControllers {
  radar: RadarController;
  sensors: SensorController;
}

/** Shows the rider's chosen metrics and the current alert on connected glasses. */
export class GlassesController {
  private readonly displays = new Map<string, GlassesDisplay>();
  private cue = {text: '', expiresAtMs: 0};

  constructor(
    private readonly context: ControllerContext,
    private readonly controllers: Controllers,
  ) {}

  startUpdating(): void {
    const {audio, recorder, sensors} = this.controllers;
    sensors.subscribe(event => this.handleSensorEvent(event));
    audio.cues.subscribe(cue => this.handleCue(cue));
    observeStore(this.context.store, selectGlassesSettings, () =>
      this.updateDisplays(),
    );
    recorder.subscribe(({type}) => {
      if (type === 'updated' || type === 'closed') {
        this.updateDisplays();
      }
    });
  }

  private handleSensorEvent(event: SensorEvent): void {
    if (event.type === 'disconnected') {
      this.displays.delete(event.sensorId);
    } else if (
      event.type === 'connected' &&
      event.protocols.some(({role}) => role === 'glasses')
    ) {
      const {logger} = this.context.device;
      const display = new GlassesDisplay(event.gatt);
      display
        .negotiateWriteSize()
        .catch(error => logger.logError('Requesting the MTU failed', error));
      this.displays.set(event.sensorId, display);
      this.updateDisplays();
    }
  }

  /** Splits are left out: they are too long for the display. */
  private handleCue({priority, text}: AudioCue): void {
    if (text && priority !== 'split') {
      const timeMs = this.context.device.clock.getMonotonicMs();
      this.cue = {text, expiresAtMs: timeMs + CUE_DURATION_MS};
    }
    this.updateDisplays();
  }

  private updateDisplays(): void {
    const {luminance} = selectGlassesSettings(this.context.store.getState());
    for (const display of this.displays.values()) {
      const metricLines = this.listMetricLines();
      display.showScreen({alert: this.findAlert(), metricLines, luminance});
    }
  }

  private findAlert(): string | undefined {
    const {radar, recorder} = this.controllers;
    const cars = radar.getState()?.cars ?? [];
    const threatLevel = getThreatLevel(cars);
    if (radar.areAlertsEnabled() && threatLevel !== 'clear') {
      return i18n.t(`sensors:radar.${threatLevel}`, {count: cars.length});
    }
    if (this.context.device.clock.getMonotonicMs() < this.cue.expiresAtMs) {
      return this.cue.text;
    }
    const pause = recorder.getState()?.recording.pause;
    return pause && i18n.t(`recording:pause.${pause.trigger}.title`);
  }

  /** Before a recording, each line reads "--" with its unit. */
  private listMetricLines(): string[] {
    const state = this.context.store.getState();
    // The store's snapshot is not updated while the app is in the background.
    const snapshot = this.controllers.snapshots.createSnapshot();
    return selectGlassesSettings(state).metricKeys.flatMap(key => {
      const metric = resolveMetric(key, snapshot?.activity.sport ?? 'ride');
      if (metric === undefined || isMetricLocked(metric, selectTier(state))) {
        return [];
      }
      const unit = getUnitLabel(metric.quantity, selectUnits(state));
      return `${selectMetricText(state, metric.key, snapshot)} ${unit}`.trim();
    });
  }
}
