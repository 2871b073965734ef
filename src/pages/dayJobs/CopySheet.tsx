import type { ReactElement } from 'react';

import type { DaySheet, OpenSheet } from './dayTypes';
import { IncomeChoice } from './IncomeChoice';
import { DatePicker } from '../../components/calendar/DatePicker';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { Job, WorkDate } from '../../domain/records';
import { countOf } from '../../domain/text';
import { useToaster } from '../../feedback/toaster';
import { useServices } from '../../hooks/useServices';

interface Props {
  job: Job;
  sheet: DaySheet;
  openSheet: OpenSheet;
}

export function CopySheet({ job, sheet, openSheet }: Props): ReactElement {
  const { copies } = useServices();
  const toaster = useToaster();
  const { dates = [], withIncome = false } = sheet;
  const chosen = countOf(dates.length, 'date');
  const toggle = (date: WorkDate): void =>
    openSheet({
      ...sheet,
      dates: dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date],
    });

  return (
    <ConfirmSheet
      title="Copy to dates"
      message={
        dates.length > 0 ? `${chosen} chosen. Photos are not copied.` : 'Tap one date or several.'
      }
      confirmLabel="Copy"
      tone="main"
      disabled={dates.length === 0}
      onConfirm={async () => {
        await copies.copy(job.id, dates, withIncome);
        toaster.show(`Copied to ${chosen}`);
      }}
      onClose={() => openSheet(null)}
    >
      <IncomeChoice
        income={job.income}
        checked={withIncome}
        onChange={(checked) => openSheet({ ...sheet, withIncome: checked })}
      />
      <DatePicker near={job.workDate} selected={dates} onPressDate={toggle} />
    </ConfirmSheet>
  );
}
