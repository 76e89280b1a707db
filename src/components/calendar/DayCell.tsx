import {type ReactElement, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {formatCalendarDate} from '../../i18n/formatCalendarDate';
import {RADII, TOUCH_TARGET_SIZE} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {CalendarContext} from './calendarContext';

const MAX_MARK_COUNT = 3;

const MARKS = {
  planned: {name: 'circle', color: 'primary', size: 8},
  missed: {name: 'circle-outline', color: 'textSecondary', size: 9},
  done: {name: 'check-bold', color: 'success', size: 12},
} as const;

export function DayCell({date}: {date?: DateData}): ReactElement | null {
  const {t} = useTranslation('training');
  const {colors} = useTheme();
  const calendar = useContext(CalendarContext);

  if (date === undefined || calendar === undefined) {
    return null;
  }
  const {dateString} = date;
  const statuses = calendar.statuses?.[dateString] ?? [];
  const isSelected = dateString === calendar.selectedDate;
  const isToday = dateString === calendar.today;
  return (
    <Touchable
      aria-label={[
        formatCalendarDate(dateString, 'long'),
        ...statuses.map(status => t(`calendar.statuses.${status}`)),
      ].join(', ')}
      aria-selected={isSelected}
      disabled={dateString < (calendar.minDate ?? dateString)}
      onPress={() => calendar.onSelect(dateString)}
      style={[
        styles.cell,
        isToday && {backgroundColor: colors.primaryTint},
        isSelected && {backgroundColor: colors.primary},
      ]}>
      <Text
        variant={isSelected || isToday ? 'label' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}>
        {date.day}
      </Text>
      <View style={styles.marks}>
        {statuses.slice(0, MAX_MARK_COUNT).map((status, index) => (
          <Icon
            key={index}
            {...MARKS[status]}
            color={isSelected ? 'onPrimary' : MARKS[status].color}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: RADII.tile,
    justifyContent: 'center',
    // Cancels the library's margin around each week.
    marginVertical: -7,
    minHeight: TOUCH_TARGET_SIZE,
  },
  marks: {
    alignItems: 'center',
    bottom: 2,
    flexDirection: 'row',
    height: 12,
    position: 'absolute',
  },
});
