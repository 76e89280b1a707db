import type {Task} from '../../task';
import {
  MAX_STEP_COUNT,
  type WorkoutContent,
  type WorkoutItem,
} from '../../workouts/workout';
import type {FileFormat} from '../importFile';
import {readRootElementName, readXml} from '../readXml';
import {appendItem} from './importedSteps';
import {ZwoElement, type ZwoOptions} from './zwoElement';

/** Children of `<workout>` that are not steps. */
const IGNORED_ELEMENTS = ['textevent', 'textnotification', 'gameplayevent'];

export const ZWO_FORMAT: FileFormat = {
  extensions: ['zwo'],
  matchesContent: bytes => readRootElementName(bytes) === 'workout_file',
};

export function* readZwo(bytes: Uint8Array): Task<WorkoutContent> {
  const header = new Map<string, string>();
  const elements: [string, Partial<Record<string, string>>][] = [];
  yield* readXml(bytes, {
    onOpenElement(name, getAttributes, parentName) {
      const isStep =
        parentName === 'workout' &&
        !IGNORED_ELEMENTS.includes(name.toLowerCase());
      // One element past the limit is enough to reject the file.
      if (isStep && elements.length <= MAX_STEP_COUNT) {
        elements.push([name, getAttributes()]);
      }
    },
    onCloseElement(name, text, parentName) {
      if (parentName === 'workout_file') {
        header.set(name.toLowerCase(), text);
      }
    },
  });

  const isRun = header.get('sporttype')?.toLowerCase() === 'run';
  const options: ZwoOptions = {
    target: isRun ? 'pace' : 'power',
    isByDistance: header.get('durationtype')?.toLowerCase() === 'distance',
  };
  const steps: WorkoutItem[] = [];
  for (const [name, attributes] of elements) {
    appendItem(steps, new ZwoElement(name, attributes, options).createItem());
  }
  return {
    name: header.get('name') ?? '',
    description: header.get('description') ?? '',
    sport: isRun ? 'run' : 'ride',
    steps,
  };
}
