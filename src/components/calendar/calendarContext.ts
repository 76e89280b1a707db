import {createContext} from 'react';
import type {CalendarDate} from '../../domain/calendarDate';
import type {DayStatus} from '../../domain/plans/planDay';

export interface CalendarState {
  today: CalendarDate;
  selectedDate: CalendarDate;
  /** Earlier dates cannot be selected. */
  minDate?: CalendarDate;
  /** The status of each workout, by date. */
  statuses?: Partial<Record<CalendarDate, DayStatus[]>>;
  onSelect(date: CalendarDate): void;
}

/** The library memoizes its day cells and forwards only its own props to them. */
export const CalendarContext = createContext<CalendarState | undefined>(
  undefined,
);
