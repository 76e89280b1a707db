import mapKeys from 'lodash/mapKeys';
import {parseDecimal} from '../../parseDecimal';
import type {Task} from '../../task';
import {MAX_STEP_COUNT, type WorkoutItem} from '../../workouts/workout';
import type {FileFormat} from '../importFile';
import {readRootElementName, readXml} from '../readXml';
import {unescapeXml} from '../xmlText';
import {appendItem, getTotalLength} from './importedSteps';
import {MAX_MESSAGE_COUNT, type ParsedWorkout} from './parsedWorkout';
import {hasInvalidCadence, type ZwoAttributes} from './zwoCadence';
import {ZwoElement, type ZwoOptions} from './zwoElement';

const MESSAGE_ELEMENTS = ['textevent', 'textnotification'];
/** Controls Zwift's camera and effects. */
const IGNORED_ELEMENT = 'gameplayevent';

export const ZWO_FORMAT: FileFormat = {
  extensions: ['zwo'],
  matchesContent: bytes => readRootElementName(bytes) === 'workout_file',
};

interface ZwoDocument {
  /** The text of each child of the root, by lowercase name. */
  header: Map<string, string>;
  stepElements: {name: string; attributes: ZwoAttributes}[];
  /** The offset of a message counts from the start of the step element at `stepIndex`. */
  messageElements: {stepIndex: number; attributes: ZwoAttributes}[];
}

function* readDocument(bytes: Uint8Array): Task<ZwoDocument> {
  const zwo: ZwoDocument = {
    header: new Map(),
    stepElements: [],
    messageElements: [],
  };
  const {header, stepElements, messageElements} = zwo;
  yield* readXml(bytes, {
    onOpenElement(name, getAttributes, parentName) {
      const readAttributes = (): ZwoAttributes =>
        mapKeys(getAttributes(), (_value, key) => key.toLowerCase());
      const isMessage = MESSAGE_ELEMENTS.includes(name.toLowerCase());
      const isTopLevel = parentName === 'workout';
      const isStep =
        isTopLevel && !isMessage && name.toLowerCase() !== IGNORED_ELEMENT;
      // One element past a limit is enough to detect it.
      if (isStep && stepElements.length <= MAX_STEP_COUNT) {
        stepElements.push({name, attributes: readAttributes()});
      } else if (isMessage && messageElements.length <= MAX_MESSAGE_COUNT) {
        const stepIndex = isTopLevel ? 0 : Math.max(0, stepElements.length - 1);
        messageElements.push({stepIndex, attributes: readAttributes()});
      }
    },
    onCloseElement(name, getText, parentName) {
      if (parentName === 'workout_file') {
        header.set(name.toLowerCase(), getText());
      }
    },
  });
  return zwo;
}

export function* readZwo(bytes: Uint8Array): Task<ParsedWorkout> {
  const {header, stepElements, messageElements} = yield* readDocument(bytes);
  const isRun = header.get('sporttype')?.toLowerCase() === 'run';
  const options: ZwoOptions = {
    target: isRun ? 'pace' : 'power',
    isByDistance: header.get('durationtype')?.toLowerCase() === 'distance',
  };
  const steps: WorkoutItem[] = [];
  for (const {name, attributes} of stepElements) {
    appendItem(steps, new ZwoElement(name, attributes, options).createItem());
  }
  const offsetName = options.isByDistance ? 'distoffset' : 'timeoffset';
  const messages = messageElements.map(({stepIndex, attributes}) => ({
    offset:
      getTotalLength(steps.slice(0, stepIndex)) +
      Math.round(parseDecimal(attributes[offsetName] ?? '0')),
    text: unescapeXml(attributes.message ?? attributes.text ?? ''),
  }));
  return {
    name: header.get('name') ?? '',
    description: header.get('description') ?? '',
    sport: isRun ? 'run' : 'ride',
    steps,
    messages,
    hasInvalidCadence: stepElements.some(({attributes}) =>
      hasInvalidCadence(attributes),
    ),
  };
}
