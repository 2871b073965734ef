import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { InView } from '../../components/frames/InView';
import { ListRow } from '../../components/rows/ListRow';
import { crewLine } from '../../domain/crew';
import { totalsOf } from '../../domain/figures';
import { formatWon } from '../../domain/money';
import { useOwnToast } from '../../feedback/ToastSlot';
import type { ScreenProps } from '../../routes/routeParams';
import type { DayView } from '../../services/jobs/LedgerService';

function crewSummary({ selected: job, workers }: DayView): string {
  if (job === null) return 'Save the job first';
  if (job.crew.length === 0) return 'Add who worked and their pay';
  return `${crewLine(job.crew, workers)} · ${formatWon(totalsOf([job]).labour)}`;
}

/** The crew is the next thing to check after a save or a repeat, so it comes into view then. */
export function CrewRow({ day }: { day: DayView }): ReactElement {
  const navigation = useNavigation<ScreenProps<'DayJobs'>['navigation']>();
  return (
    <InView when={useOwnToast()?.visible && day.selected}>
      <ListRow
        icon="crew"
        title="Workers on this job"
        caption={crewSummary(day)}
        disabled={day.selected === null}
        onPress={() => navigation.navigate('Participants', { jobId: day.slot.id })}
      />
    </InView>
  );
}
