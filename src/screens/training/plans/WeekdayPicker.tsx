import xor from 'lodash/xor';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {WEEKDAYS} from '../../../domain/calendarDate';
import {formatWeekday} from '../../../i18n/formatCalendarDate';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';

interface Props {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({weekdays, onChange}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      {WEEKDAYS.map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'dddd')}
            aria-checked={isSelected}
            onPress={() => onChange(xor(weekdays, [weekday]))}
            style={[
              styles.day,
              {
                backgroundColor: isSelected
                  ? colors.primary
                  : colors.surfaceMuted,
              },
            ]}>
            <Text
              variant={isSelected ? 'label' : 'body'}
              color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {formatWeekday(weekday, 'dd')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xs},
  day: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
});
