import round from 'lodash/round';
import truncate from 'lodash/truncate';
import {parseDecimal} from '../../parseDecimal';
import {
  type Effort,
  type Step,
  STEP_DISTANCE_RANGE_M,
  STEP_DURATION_RANGE_S,
  TARGET_RANGES_PCT,
  type WorkoutItem,
} from '../../workouts/workout';
import {ImportError} from '../importError';
import {createRamp} from './importedSteps';
import {readCadence, type ZwoAttributes, type ZwoPhase} from './zwoCadence';

/** The speeds that `pace` 0 to 4 refer to (mile to marathon), relative to threshold. */
const REFERENCE_SPEED_FACTORS = [1.15, 1.07, 1.03, 0.965, 0.92];
/** The middle of power zones 1 to 6. */
const ZONE_TARGETS_PCT = [50, 65, 81, 98, 113, 135];
const FREE_RANGES_PCT = {
  easy: {power: {low: 55, high: 75}, pace: {low: 74, high: 84}},
  maximal: {power: {low: 130, high: 200}, pace: {low: 112, high: 128}},
};

export interface ZwoOptions {
  target: 'power' | 'pace';
  /** Durations are meters instead of seconds. */
  isByDistance: boolean;
}

/** A child of `<workout>`. Editors disagree on the case of names, so it is ignored. */
export class ZwoElement {
  constructor(
    private readonly name: string,
    private readonly attributes: ZwoAttributes,
    private readonly options: ZwoOptions,
  ) {}

  createItem(): WorkoutItem {
    if (this.name.toLowerCase() !== 'intervalst') {
      return this.createStep('Duration', this.readEffort());
    }
    const repeat = this.hasAttribute('Repeat')
      ? Math.round(this.readNumber('Repeat', {min: 1, max: Infinity}))
      : 1;
    const hasRest = parseDecimal(this.attributes.offduration ?? '') !== 0;
    const phases: ZwoPhase[] = hasRest ? ['On', 'Off'] : ['On'];
    const steps = phases.map(phase =>
      this.createStep(
        `${phase}Duration`,
        this.readBand(`${phase}Power`, `Power${phase}`),
        phase,
      ),
    );
    return {repeat, steps};
  }

  private readEffort(): Effort {
    const {target} = this.options;
    switch (this.name.toLowerCase()) {
      case 'steadystate':
      case 'solidstate':
        return this.readBand('Power', 'Power');
      case 'warmup':
      case 'ramp':
        return this.readRamp();
      case 'cooldown': {
        // Editors write the start of a cool-down to either attribute.
        const ramp = this.readRamp();
        return createRamp(target, ramp.high, ramp.low);
      }
      case 'freeride':
        return {target, mode: 'free', ...FREE_RANGES_PCT.easy[target]};
      case 'maxeffort':
        return {target, mode: 'free', ...FREE_RANGES_PCT.maximal[target]};
      default:
        throw new ImportError('unknownStep', {element: truncate(this.name)});
    }
  }

  private readRamp(prefix = 'Power'): Effort {
    if (!this.hasAttribute(`${prefix}Low`)) {
      return this.readBand('Power', prefix);
    }
    const startPct = this.readTargetPct(`${prefix}Low`);
    const endPct = this.readTargetPct(`${prefix}High`);
    return createRamp(this.options.target, startPct, endPct);
  }

  /** Reads the attribute `name`, else the pair `<prefix>Low` and `<prefix>High`, else `Zone`. */
  private readBand(name: string, prefix: string): Effort {
    if (!this.hasAttribute(name) && this.hasAttribute(`${prefix}Low`)) {
      return {...this.readRamp(prefix), mode: 'steady'};
    }
    const targetPct =
      !this.hasAttribute(name) && this.hasAttribute('Zone')
        ? this.readZonePct()
        : this.readTargetPct(name);
    return createRamp(this.options.target, targetPct, targetPct);
  }

  private readZonePct(): number {
    const range = {min: 1, max: ZONE_TARGETS_PCT.length};
    return ZONE_TARGETS_PCT[Math.round(this.readNumber('Zone', range)) - 1];
  }

  private readTargetPct(name: string): number {
    const {min, max} = TARGET_RANGES_PCT[this.options.target];
    const scale = 100 * this.readReferenceFactor();
    const range = {min: min / scale, max: max / scale};
    return round(scale * this.readNumber(name, range), 2);
  }

  private readReferenceFactor(): number {
    if (this.options.target === 'power' || !this.hasAttribute('pace')) {
      return 1;
    }
    const range = {min: 0, max: REFERENCE_SPEED_FACTORS.length - 1};
    return REFERENCE_SPEED_FACTORS[Math.round(this.readNumber('pace', range))];
  }

  private createStep(
    durationName: string,
    effort: Effort,
    phase: ZwoPhase = 'On',
  ): Step {
    const [field, range] = this.options.isByDistance
      ? ['distM', STEP_DISTANCE_RANGE_M]
      : ['durS', STEP_DURATION_RANGE_S];
    const length = Math.round(this.readNumber(durationName, range));
    const cadence = readCadence(this.attributes, phase);
    return {role: 'work', [field]: length, ...effort, cadence};
  }

  private hasAttribute(name: string): boolean {
    return this.attributes[name.toLowerCase()] !== undefined;
  }

  private readNumber(name: string, range: {min: number; max: number}): number {
    const text = this.attributes[name.toLowerCase()];
    if (text === undefined) {
      throw new ImportError('missingAttribute', {element: this.name, name});
    }
    const value = parseDecimal(text);
    if (!(value >= range.min && value <= range.max)) {
      const field = `${name} in ${this.name}`;
      throw new ImportError('invalidValue', {field, value: truncate(text)});
    }
    return value;
  }
}
