import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenSheet, ShowDay } from './dayTypes';
import { RepeatOffer } from './RepeatOffer';
import { InfoCard } from '../../components/cards/InfoCard';
import { JobRow } from '../../components/rows/JobRow';
import { ListRow } from '../../components/rows/ListRow';
import type { DayView } from '../../services/jobs/LedgerService';

interface Props {
  day: DayView;
  show: ShowDay;
  openSheet: OpenSheet;
}

export const DayJobList = memo(function DayJobList({ day, show, openSheet }: Props): ReactElement {
  const { slot, jobs, repeatable, newJobDraft, editedJobIds } = day;
  const date = slot.workDate;
  return (
    <View testID="job-list" style={styles.list}>
      {jobs.length === 0 && (
        <InfoCard icon="job" title="No jobs on this date">
          {repeatable && <RepeatOffer key={date} job={repeatable} date={date} show={show} />}
        </InfoCard>
      )}
      {jobs.map((job) => (
        <JobRow
          key={job.id}
          job={job}
          selected={job.id === slot.id}
          overline={
            job.id !== slot.id && editedJobIds.includes(job.id) ? 'Has unsaved changes' : undefined
          }
          onPress={() => show(date, job.id)}
          onMore={() => openSheet({ kind: 'actions', jobId: job.id })}
        />
      ))}
      {newJobDraft && newJobDraft.id !== slot.id && (
        <ListRow
          icon="warning"
          title="Unsaved new job"
          caption={newJobDraft.name}
          onPress={() => show(date, newJobDraft.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ list: { gap: 8 } });
