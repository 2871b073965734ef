import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwitchTo } from './dayTypes';
import { AppText } from '../../components/AppText';
import { InView } from '../../components/frames/InView';
import { Icon } from '../../components/Icon';
import { JobRow } from '../../components/rows/JobRow';
import { ListRow } from '../../components/rows/ListRow';
import type { DayView } from '../../services/jobs/LedgerService';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';

interface Props {
  day: DayView;
  switchTo: SwitchTo;
}

export const DayJobList = memo(function DayJobList({ day, switchTo }: Props): ReactElement {
  const { slot, jobs, newJobDrafts, editedJobIds } = day;
  const date = slot.workDate;
  const [openedOn] = useState(day.selected?.id);
  return (
    <View testID="job-list" style={styles.list}>
      {jobs.length === 0 && (
        <View style={[layout.row, surfaces.row, styles.empty]}>
          <Icon name="job" variant="Bulk" />
          <AppText variant="strong" style={layout.shrink}>
            No jobs on this date
          </AppText>
        </View>
      )}
      {jobs.map((job) => (
        <InView key={job.id} when={job.id === openedOn}>
          <JobRow
            job={job}
            selected={job.id === slot.id}
            overline={
              job.id !== slot.id && editedJobIds.includes(job.id)
                ? 'Has unsaved changes'
                : undefined
            }
            onPress={() => switchTo(date, job.id)}
            onMore={() => switchTo(date, job.id, { kind: 'actions', jobId: job.id })}
          />
        </InView>
      ))}
      {newJobDrafts
        .filter(({ id }) => id !== slot.id)
        .map(({ id, name }) => (
          <ListRow
            key={id}
            icon="warning"
            title="Unsaved new job"
            caption={name}
            onPress={() => switchTo(date, id)}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: 8 },
  empty: { paddingHorizontal: 14, paddingVertical: 11 },
});
