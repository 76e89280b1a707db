import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {WEEKDAYS} from '../../domain/calendarDate';
import {formatCalendarDate, formatWeekday} from '../../i18n/formatCalendarDate';
import {SPACING} from '../../theme/sizes';
import {IconButton} from '../IconButton';
import {Text} from '../Text';

/** What react-native-calendars passes to a `customHeader`. `month` is an XDate. */
interface Props {
  month: {toString(format: string): string};
  addMonth(monthCount: number): void;
}

export function MonthHeader({month, addMonth}: Props): ReactElement {
  const {t} = useTranslation('training');
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          variant="muted"
          onPress={() => addMonth(-1)}
        />
        <Text
          role="heading"
          variant="cardTitle"
          align="center"
          style={styles.cell}>
          {formatCalendarDate(month.toString('yyyy-MM-dd'), 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          variant="muted"
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}>
            {formatWeekday(weekday, 'dd')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.s, marginBottom: SPACING.xs},
  row: {alignItems: 'center', flexDirection: 'row'},
  cell: {flex: 1},
});
