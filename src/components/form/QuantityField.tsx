import type {ReactElement} from 'react';
import {TextField, type TextFieldProps} from './TextField';
import type {QuantityInput} from './quantityInput';

interface Props extends TextFieldProps {
  input: QuantityInput;
}

export function QuantityField({input, ...fieldProps}: Props): ReactElement {
  return (
    <TextField
      keyboardType={input.keyboardType}
      maxLength={10}
      unit={input.unit}
      {...fieldProps}
    />
  );
}
