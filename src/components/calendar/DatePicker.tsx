import { useCallback, type ReactElement } from 'react';

import { MonthCalendar } from './MonthCalendar';
import { monthOf } from '../../domain/dates';
import type { Month, WorkDate } from '../../domain/records';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

interface Props {
  month: Month;
  selected: WorkDate[];
  taken?: WorkDate[];
  onMonthChange: (month: Month) => void;
  onPressDate: (date: WorkDate) => void;
}

export function DatePicker(choice: Props): ReactElement {
  const { month, onMonthChange } = choice;
  const { ledger } = useServices();
  const today = useToday();
  const { data } = useLiveQuery(useCallback(() => ledger.month(month), [ledger, month]));
  return (
    <MonthCalendar
      fixedHeight
      today={today}
      jobsPerDate={data?.jobsPerDate}
      onToday={() => onMonthChange(monthOf(today))}
      {...choice}
    />
  );
}
