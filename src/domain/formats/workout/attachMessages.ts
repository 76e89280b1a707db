import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import {
  isRepeatGroup,
  type Step,
  type WorkoutItem,
} from '../../workouts/workout';
import {collapseWhitespace} from './collapseWhitespace';
import {getTotalLength} from './importedSteps';
import type {FileMessage} from './parsedWorkout';

const MAX_MESSAGE_LENGTH = 300;

/** A step shows one message at a time, so those with the same offset become one. */
function mergeMessages(messages: FileMessage[]): FileMessage[] {
  const merged = Object.values(groupBy(messages, 'offset')).map(group => ({
    offset: group[0].offset,
    text: truncate(collapseWhitespace(group.map(({text}) => text).join(' ')), {
      length: MAX_MESSAGE_LENGTH,
    }),
  }));
  return sortBy(merged, 'offset');
}

/** `startOffsets` has the offset of each repetition of `step`. */
function attachToStep(
  step: Step,
  startOffsets: number[],
  fileMessages: FileMessage[],
): Step {
  const length = getTotalLength([step]);
  const messages = startOffsets.flatMap((startOffset, index) =>
    fileMessages
      .filter(
        ({offset}) => offset >= startOffset && offset < startOffset + length,
      )
      .map(({offset, text}) => ({
        text,
        startFraction: (offset - startOffset) / length,
        repetitionNumber: index + 1,
      })),
  );
  return messages.length > 0 ? {...step, messages} : step;
}

function attachToItem(
  item: WorkoutItem,
  startOffset: number,
  messages: FileMessage[],
): WorkoutItem {
  if (!isRepeatGroup(item)) {
    return attachToStep(item, [startOffset], messages);
  }
  const steps = item.steps.map((step, index) => {
    const startOffsets = range(
      startOffset + getTotalLength(item.steps.slice(0, index)),
      startOffset + getTotalLength([item]),
      getTotalLength(item.steps),
    );
    return attachToStep(step, startOffsets, messages);
  });
  return {...item, steps};
}

/** Gives each message to the step during which it appears. */
export function attachMessages(
  items: WorkoutItem[],
  fileMessages: FileMessage[],
): WorkoutItem[] {
  const messages = mergeMessages(fileMessages);
  let endOffset = 0;
  return items.map(item => {
    const startOffset = endOffset;
    endOffset += getTotalLength([item]);
    return attachToItem(item, startOffset, messages);
  });
}
