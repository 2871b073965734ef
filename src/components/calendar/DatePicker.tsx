import { useCallback, useState, type ReactElement } from 'react';

import { MonthCalendar } from './MonthCalendar';
import { monthOf } from '../../domain/dates';
import type { WorkDate } from '../../domain/records';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

interface Props {
  /** The picker opens on this date's month. */
  near: WorkDate;
  selected: WorkDate[];
  onPressDate: (date: WorkDate) => void;
}

export function DatePicker({ near, ...choice }: Props): ReactElement {
  const { ledger } = useServices();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(near));
  const { data } = useLiveQuery(useCallback(() => ledger.month(month), [ledger, month]));
  return (
    <MonthCalendar
      month={month}
      today={today}
      jobsPerDate={data?.jobsPerDate}
      onMonthChange={setMonth}
      onToday={() => setMonth(monthOf(today))}
      {...choice}
    />
  );
}
