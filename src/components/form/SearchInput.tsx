import type {ReactElement} from 'react';
import {TextInput, type TextInputProps} from './TextInput';

export function SearchInput(props: TextInputProps): ReactElement {
  return (
    <TextInput
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      {...props}
    />
  );
}
