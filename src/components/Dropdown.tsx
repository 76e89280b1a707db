import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Dropdown as ElementDropdown} from 'react-native-element-dropdown';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '../theme/typography';
import {Icon} from './Icon';
import {Text} from './Text';
import type {SelectionProps} from './selection';

export interface DropdownProps<Value> extends SelectionProps<Value> {
  width?: number;
}

export function Dropdown<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  width = 148,
}: DropdownProps<Value>): ReactElement {
  const {colors} = useTheme();
  // The library writes to its items, and mistakes the value 0 for no selection.
  const items = options.map(option => ({...option, key: String(option.value)}));
  return (
    <ElementDropdown
      accessibilityLabel={label}
      data={items}
      labelField="label"
      valueField="key"
      value={String(value)}
      onChange={item => onChange(item.value)}
      autoScroll={false}
      inverted={false}
      activeColor={colors.primaryTint}
      style={[styles.field, {backgroundColor: colors.surfaceMuted, width}]}
      containerStyle={[
        styles.list,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}
      selectedTextStyle={[TYPOGRAPHY.chip, {color: colors.text}]}
      selectedTextProps={{
        numberOfLines: 1,
        maxFontSizeMultiplier: MAX_FONT_SCALE,
      }}
      renderRightIcon={renderChevron}
      renderItem={renderItem}
    />
  );
}

function renderChevron(): ReactElement {
  return <Icon name="chevron-down" size={18} />;
}

function renderItem(
  {label}: {label: string},
  isSelected?: boolean,
): ReactElement {
  return (
    <View style={styles.item}>
      <Text variant="chip" color={isSelected ? 'primary' : 'text'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: RADII.pill,
    height: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.l,
    paddingRight: SPACING.m,
  },
  list: {borderRadius: RADII.tile, borderWidth: 1, overflow: 'hidden'},
  item: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.l,
  },
});
