import { useCallback, type ReactElement } from 'react';

import { RepeatOffers } from './RepeatOffers';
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

/** The selected date's jobs or the ones it could repeat, and a way back to unsaved work. */
export function DayAgenda({ date, onOpen }: Props): ReactElement {
  const { ledger } = useServices();
  const query = useLiveQuery(useCallback(() => ledger.agenda(date), [ledger, date]));
  const agenda = query.latest;
  // The last answer may stand for a moment, but never under another month's grid.
  if (!agenda || monthOf(agenda.date) !== monthOf(date)) return <ReadFailure of={[query]} />;

  const { jobs, drafts } = agenda;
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
      {drafts.map((draft) => (
        <ListRow
          key={draft.id}
          icon="warning"
          title="Finish your draft"
          caption={[
            formatDate(draft.workDate, 'withWeekday'),
            draft.name.trim(),
            'not in totals or backups yet',
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onOpen(draft)}
        />
      ))}
      {agenda.repeatable.length > 0 && <RepeatOffers agenda={agenda} onOpen={onOpen} />}
    </>
  );
}
