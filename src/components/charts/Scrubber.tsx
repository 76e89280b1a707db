import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import type {AccessibilityActionEvent} from 'react-native';
import {ScrubArea, type ScrubAreaProps} from './ScrubArea';

/** A screen reader crosses the chart in at most this many swipes. */
const MAX_STEP_COUNT = 24;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface Props extends ScrubAreaProps {
  label: string;
  index: number | undefined;
  /** Describes the selected item to screen readers. */
  valueText: string | undefined;
}

/** Selects one item of the chart inside it, by touch or with a screen reader. */
export function Scrubber({
  label,
  index = 0,
  valueText,
  ...areaProps
}: Props): ReactElement {
  const {itemCount, onScrub} = areaProps;

  function handleAction({nativeEvent}: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const step = direction * Math.ceil(itemCount / MAX_STEP_COUNT);
    onScrub(clamp(index + step, 0, itemCount - 1));
  }

  return (
    <ScrubArea
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      {...areaProps}
    />
  );
}
