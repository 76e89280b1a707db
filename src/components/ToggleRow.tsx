import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';
import {useTheme} from '../theme/theme';
import {ListRow, type ListRowProps} from './ListRow';
import {Touchable} from './Touchable';

interface Props extends Omit<ListRowProps, 'trailing' | 'accessory'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The library's switch has no role or label. Without `onPress`, the whole row is the switch. */
export function ToggleRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const {colors} = useTheme();
  const switchProps = {
    role: 'switch',
    'aria-label': rowProps.title,
    'aria-checked': isOn,
    disabled: isDisabled,
    onPress: () => onChange(!isOn),
  } as const;
  const toggle = (
    <View aria-hidden style={styles.toggle}>
      <ToggleSwitch
        isOn={isOn}
        onColor={colors.primary}
        offColor={colors.inactive}
        animationSpeed={150}
        trackOnStyle={styles.track}
        trackOffStyle={styles.track}
        thumbOnStyle={styles.thumb}
        thumbOffStyle={styles.thumb}
        onToggle={onChange}
      />
    </View>
  );
  if (rowProps.onPress === undefined) {
    return (
      <Touchable {...switchProps}>
        <ListRow {...rowProps} trailing={toggle} />
      </Touchable>
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={false}
      accessory={
        <Touchable {...switchProps} style={styles.switch}>
          {toggle}
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: {alignSelf: 'stretch', justifyContent: 'center'},
  toggle: {pointerEvents: 'none'},
  track: {height: 28, width: 49},
  thumb: {borderRadius: 11, height: 22, width: 22},
});
