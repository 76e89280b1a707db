import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {OptionRow} from '../../../components/OptionRow';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import type {SelectionProps} from '../../../components/selection';
import {useSheet} from '../../../hooks/useSheet';

/** A chip that opens a sheet of options. An absent `value` does not filter. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value | undefined>): ReactElement {
  const {t} = useTranslation('training');
  const {openSheet, sheetProps} = useSheet();

  function handleSelect(selectedValue?: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  const anyOption = {value: undefined, label: t('browser.any')};
  const selection = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selection?.label ?? label}
        accessibilityLabel={t('browser.filterValue', {
          label,
          value: (selection ?? anyOption).label,
        })}
        icon={selection?.icon}
        trailingIcon={selection ? undefined : 'chevron-down'}
        variant={selection ? 'selected' : 'muted'}
        onPress={openSheet}
      />
      <Sheet {...sheetProps} title={label}>
        <RowGroup>
          {[anyOption, ...options].map(option => (
            <OptionRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => handleSelect(option.value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
