import {useField} from 'formik';
import type {ReactElement} from 'react';
import {LabeledField} from './LabeledField';
import {TextInput, type TextInputProps} from './TextInput';

export interface TextFieldProps extends TextInputProps {
  /** The field's name in the enclosing Formik form. */
  name: string;
  hint?: string;
}

export function TextField({
  name,
  hint,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<string>(name);
  const visibleError = touched ? error : undefined;
  return (
    <LabeledField label={inputProps.label} hint={hint} error={visibleError}>
      <TextInput
        value={value}
        hasError={visibleError !== undefined}
        onChangeText={text => setValue(text)}
        onBlur={() => setTouched(true)}
        {...inputProps}
      />
    </LabeledField>
  );
}
