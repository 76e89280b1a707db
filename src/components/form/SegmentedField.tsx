import type {ReactElement} from 'react';
import {SegmentedControl} from '../SegmentedControl';
import type {SelectionProps} from '../selection';
import {LabeledField} from './LabeledField';

export function SegmentedField<Value extends string | number>(
  props: SelectionProps<Value>,
): ReactElement {
  return (
    <LabeledField label={props.label}>
      <SegmentedControl {...props} />
    </LabeledField>
  );
}
