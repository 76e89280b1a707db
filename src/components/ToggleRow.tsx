import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';
import {useTheme} from '../theme/theme';
import {ListRow, type ListRowProps} from './ListRow';
import {Touchable} from './Touchable';

interface Props extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, because the library's own has no role or label. */
export function ToggleRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <ListRow
        {...rowProps}
        trailing={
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
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {pointerEvents: 'none'},
  track: {height: 28, width: 49},
  thumb: {borderRadius: 11, height: 22, width: 22},
});
