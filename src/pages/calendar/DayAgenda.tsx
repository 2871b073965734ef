import { useCallback, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { InfoCard } from '../../components/cards/InfoCard';
import { ReadFailure } from '../../components/notices/ReadFailure';
import { JobRow } from '../../components/rows/JobRow';
import { ListRow } from '../../components/rows/ListRow';
import { formatDate, monthOf } from '../../domain/dates';
import type { JobSlot, WorkDate } from '../../domain/records';
import { countOf } from '../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';

interface Props {
  date: WorkDate;
  onOpen: (slot: JobSlot) => void;
}

/** The selected date's jobs, and a way back to unsaved work. */
export function DayAgenda({ date, onOpen }: Props): ReactElement {
  const { ledger } = useServices();
  const query = useLiveQuery(useCallback(() => ledger.agenda(date), [ledger, date]));
  const agenda = query.latest;
  // The last answer may stand for a moment, but never under another month's grid.
  if (!agenda || monthOf(agenda.date) !== monthOf(date)) return <ReadFailure of={[query]} />;

  const { jobs, unsaved } = agenda;
  return (
    <>
      {agenda.logIsEmpty ? (
        <InfoCard icon="calendar" title="Select a date, then Job Info to log work" />
      ) : (
        <AppText variant="label">
          {formatDate(agenda.date, 'short')} ·{' '}
          {jobs.length > 0 ? countOf(jobs.length, 'job') : 'no jobs'}
        </AppText>
      )}
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} onPress={() => onOpen(job)} />
      ))}
      {unsaved && (
        <ListRow
          icon="warning"
          title="Finish your draft"
          caption={`${formatDate(unsaved.workDate, 'withWeekday')} · not in totals or backups yet`}
          onPress={() => onOpen(unsaved)}
        />
      )}
    </>
  );
}
