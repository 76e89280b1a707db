import type {ReactElement} from 'react';
import {Sheet} from '../../../components/Sheet';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import type {CalendarDate} from '../../../domain/calendarDate';
import {useToday} from '../../../hooks/useToday';

interface Props {
  isOpen: boolean;
  title: string;
  /** Defaults to today. */
  date?: CalendarDate;
  /** Called after `onClose`. */
  onSelect(date: CalendarDate): void;
  onClose(): void;
}

/** Asks for today or a later date. */
export function DateSheet({
  date,
  onSelect,
  ...sheetProps
}: Props): ReactElement {
  const today = useToday();

  function handleSelect(selectedDate: CalendarDate): void {
    sheetProps.onClose();
    onSelect(selectedDate);
  }

  return (
    <Sheet {...sheetProps}>
      <MonthCalendar
        today={today}
        minDate={today}
        selectedDate={date && date > today ? date : today}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
