import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';
import {Touchable} from './Touchable';

interface Props extends Omit<ListRowProps, 'trailing' | 'accessory'> {
  isSelected: boolean;
  onPress(): void;
}

/** One choice in a list of which one is selected. */
export function OptionRow({
  isSelected,
  onPress,
  ...rowProps
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={rowProps.title}
      aria-checked={isSelected}
      onPress={() => onPress()}>
      <ListRow
        {...rowProps}
        trailing={<SelectionMark isSelected={isSelected} />}
      />
    </Touchable>
  );
}

export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  return isSelected ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="textSecondary" />
  );
}
