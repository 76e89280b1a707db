import type {IconName} from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}
