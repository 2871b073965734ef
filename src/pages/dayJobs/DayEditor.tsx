import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AddPhotoSheet } from './AddPhotoSheet';
import { DayJobList } from './DayJobList';
import type { DaySheet, ShowDay } from './dayTypes';
import { JobFormCard } from './JobFormCard';
import { JobSheet } from './JobSheet';
import { PhotoStrip } from './PhotoStrip';
import { useJobForm } from './useJobForm';
import { usePhotoPicking } from './usePhotoPicking';
import { EditButtons } from '../../components/buttons/EditButtons';
import { StepButtons } from '../../components/buttons/StepButtons';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { ListRow } from '../../components/rows/ListRow';
import { crewNames } from '../../domain/crew';
import { formatDate, stepDate } from '../../domain/dates';
import { profitOf, totalsOf } from '../../domain/figures';
import { formatWon } from '../../domain/money';
import type { LoggedJob, WorkDate } from '../../domain/records';
import { countOf } from '../../domain/text';
import { useJobPhotos } from '../../hooks/useJobPhotos';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRetainedState } from '../../hooks/useRetainedState';
import type { ScreenProps } from '../../routes/routeParams';
import type { DayView } from '../../services/jobs/LedgerService';

interface Props {
  day: DayView;
  /** Ahead of `day` while it loads, so that quick steps add up. */
  requestedDate: WorkDate;
  /** `day` is about to give way to another, so input must not land on it. */
  switching: boolean;
  show: ShowDay;
}

function daySummary(jobs: LoggedJob[]): string | undefined {
  if (jobs.length === 0) return undefined;
  return `${countOf(jobs.length, 'job')} · profit ${formatWon(profitOf(totalsOf(jobs)))}`;
}

function crewSummary(job: LoggedJob | null): string {
  if (job === null) return 'Save the job first';
  if (job.crew.length === 0) return 'Add who worked and their pay';
  return `${crewNames(job.crew)} · ${formatWon(totalsOf([job]).labour)}`;
}

export function DayEditor({ day, requestedDate, switching, show }: Props): ReactElement {
  const navigation = useNavigation<ScreenProps<'DayJobs'>['navigation']>();
  const jobId = day.slot.id;
  const [sheet, openSheet] = useRetainedState<DaySheet | null>('sheet', null);
  const form = useJobForm(day, show);
  const { photos } = useJobPhotos(jobId);
  const picking = usePhotoPicking(day.slot, openSheet);
  const guard = useLeaveGuard(form.draftFailure !== null);
  const photoCount = photos ? photos.stored.length + photos.arriving.length : 0;

  const ownSheet =
    sheet?.kind === 'photo' ? (
      <AddPhotoSheet
        freeSlots={photos?.freeSlots}
        picking={picking}
        onClose={() => openSheet(null)}
      />
    ) : (
      sheet && (
        <JobSheet {...{ sheet, day, photoCount, openSheet, show }} onDiscard={form.discard} />
      )
    );

  return (
    <Screen
      subject={day.slot.workDate}
      sheet={guard.sheet ?? ownSheet}
      header={
        <ScreenHeader
          title={formatDate(day.slot.workDate, 'withWeekday')}
          caption={daySummary(day.jobs)}
        >
          <StepButtons unit="day" step={(by) => stepDate(requestedDate, by)} onStep={show} />
        </ScreenHeader>
      }
      footer={
        <EditButtons
          action={{ busy: form.busy, failure: form.failure ?? form.draftFailure }}
          canDelete={day.selected !== null}
          onSave={() => !switching && form.save()}
          onDelete={() => !switching && openSheet({ kind: 'delete', jobId })}
        />
      }
    >
      <DayJobList day={day} show={show} openSheet={openSheet} />
      <JobFormCard
        form={form}
        editable={!switching}
        isNew={day.selected === null}
        unsaved={form.changed || (day.selected === null && photoCount > 0)}
        onNewJob={() => show(day.slot.workDate)}
        onDiscard={() => openSheet({ kind: 'discard', jobId })}
      >
        <PhotoStrip jobId={jobId} photos={photos} picking={picking} openSheet={openSheet} />
      </JobFormCard>
      <ListRow
        icon="crew"
        title="Workers on this job"
        caption={crewSummary(day.selected)}
        disabled={day.selected === null}
        onPress={() => navigation.navigate('Participants', { jobId })}
      />
    </Screen>
  );
}
