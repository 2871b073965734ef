import type { ReactElement } from 'react';

import type { DaySheet, OpenSheet, ShowDay } from './dayTypes';
import { DatePicker } from '../../components/calendar/DatePicker';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatDate, monthOf } from '../../domain/dates';
import type { Job } from '../../domain/records';
import { useToaster } from '../../feedback/toaster';
import { useServices } from '../../hooks/useServices';

interface Props {
  job: Job;
  sheet: DaySheet;
  openSheet: OpenSheet;
  show: ShowDay;
}

export function MoveSheet({ job, sheet, openSheet, show }: Props): ReactElement {
  const { jobs } = useServices();
  const toaster = useToaster();
  const target = sheet.dates?.[0] ?? job.workDate;
  const chosen = target !== job.workDate;
  return (
    <ConfirmSheet
      title="Move to date"
      message={chosen ? `To ${formatDate(target, 'withWeekday')}` : 'Tap the right date.'}
      confirmLabel="Move"
      tone="main"
      disabled={!chosen}
      onConfirm={async () => {
        await jobs.move(job.id, target);
        show(target, job.id);
        toaster.show(`Moved to ${formatDate(target, 'plain')}`, async () => {
          await jobs.move(job.id, job.workDate);
          show(job.workDate, job.id);
        });
      }}
      onClose={() => openSheet(null)}
    >
      <DatePicker
        month={sheet.month ?? monthOf(target)}
        onMonthChange={(month) => openSheet({ ...sheet, month })}
        selected={[target]}
        onPressDate={(date) => openSheet({ ...sheet, dates: [date] })}
      />
    </ConfirmSheet>
  );
}
