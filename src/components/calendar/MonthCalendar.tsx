import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {type CalendarDate, MONDAY} from '../../domain/calendarDate';
import {DayCell} from './DayCell';
import {MonthHeader} from './MonthHeader';
import {CalendarContext, type CalendarState} from './calendarContext';

// The library reads its theme only once, so it must suit both of ours.
const CALENDAR_THEME = {calendarBackground: 'transparent'};

interface Props extends CalendarState {
  /** Receives a date in the month that came into view. */
  onMonthChange?(date: CalendarDate): void;
}

export function MonthCalendar({onMonthChange, ...state}: Props): ReactElement {
  return (
    <CalendarContext value={state}>
      <Calendar
        current={state.selectedDate}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onMonthChange={({dateString}) => onMonthChange?.(dateString)}
      />
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
});
