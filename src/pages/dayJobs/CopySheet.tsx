import { useCallback, type ReactElement } from 'react';

import type { DaySheet, OpenSheet } from './dayTypes';
import { DatePicker } from '../../components/calendar/DatePicker';
import { Checkbox } from '../../components/fields/Checkbox';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { deletedMembers, participantName } from '../../domain/crew';
import { formatDateList, monthOf } from '../../domain/dates';
import { formatWon } from '../../domain/money';
import type { LoggedJob, WorkDate } from '../../domain/records';
import { countOf, listOf } from '../../domain/text';
import { useToaster } from '../../feedback/toaster';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';

interface Props {
  job: LoggedJob;
  sheet: DaySheet;
  openSheet: OpenSheet;
}

export function CopySheet({ job, sheet, openSheet }: Props): ReactElement {
  const { copies, ledger } = useServices();
  const toaster = useToaster();
  const { dates = [], month = monthOf(job.workDate), withIncome = false } = sheet;
  const taken = useLiveQuery(
    useCallback(() => ledger.datesTakenBy(job.name, month), [ledger, job.name, month]),
  );
  const toggle = (date: WorkDate): void =>
    openSheet({
      ...sheet,
      dates: dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date],
    });

  return (
    <ConfirmSheet
      title="Copy to dates"
      message={`${listOf(['Photos', ...deletedMembers(job.crew).map(participantName)])} are not copied.`}
      outcome={
        dates.length > 0
          ? `${countOf(dates.length, 'date')}: ${formatDateList(dates, job.workDate)}`
          : 'Tap one date or several. Those crossed out have this job already.'
      }
      confirmLabel="Copy"
      tone="main"
      disabled={dates.length === 0}
      onConfirm={async () => {
        const ids = await copies.copy(job.id, dates, withIncome);
        toaster.show(`Copied to ${countOf(ids.length, 'date')}`, () => copies.takeBack(ids));
      }}
      onClose={() => openSheet(null)}
    >
      {job.income > 0 && (
        <Checkbox
          label="Copy the income too"
          caption={`Only if ${formatWon(job.income)} is paid again`}
          checked={withIncome}
          onChange={(checked) => openSheet({ ...sheet, withIncome: checked })}
        />
      )}
      <DatePicker
        month={month}
        selected={dates}
        taken={taken.latest}
        onMonthChange={(shown) => openSheet({ ...sheet, month: shown })}
        onPressDate={toggle}
      />
    </ConfirmSheet>
  );
}
