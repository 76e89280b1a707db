import uniqueId from 'lodash/uniqueId';
import {
  isRepeatGroup,
  type RepeatGroup,
  type Step,
  type WorkoutItem,
} from '../../../domain/workouts/workout';

/** Drag and drop needs a key that follows an item through edits. */
export interface EditorStep extends Step {
  key: string;
}

export interface EditorGroup extends RepeatGroup {
  key: string;
  steps: EditorStep[];
}

export type EditorItem = EditorStep | EditorGroup;

export function createEditorStep(step: Step): EditorStep {
  return {...step, key: uniqueId()};
}

export function createEditorItem(item: WorkoutItem): EditorItem {
  return isRepeatGroup(item)
    ? {...item, key: uniqueId(), steps: item.steps.map(createEditorStep)}
    : createEditorStep(item);
}

function removeStepKey({key, ...step}: EditorStep): Step {
  return step;
}

export function removeItemKeys(item: EditorItem): WorkoutItem {
  return 'repeat' in item
    ? {repeat: item.repeat, steps: item.steps.map(removeStepKey)}
    : removeStepKey(item);
}

/** Adds `item` at the end, but before a final cool-down. */
export function insertItem(
  items: EditorItem[],
  item: EditorItem,
): EditorItem[] {
  const last = items.at(-1);
  return last && 'role' in last && last.role === 'cooldown'
    ? [...items.slice(0, -1), item, last]
    : [...items, item];
}
