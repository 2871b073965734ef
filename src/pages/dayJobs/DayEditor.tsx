import { useCallback, type ReactElement } from 'react';

import { CrewRow } from './CrewRow';
import { DayJobList } from './DayJobList';
import { DaySheets } from './DaySheets';
import type { DaySheet, ShowDay, SwitchTo } from './dayTypes';
import { JobFormCard } from './JobFormCard';
import { PhotoStrip } from './PhotoStrip';
import { RepeatStrip } from './RepeatStrip';
import { useDraft } from './useDraft';
import { useJobForm } from './useJobForm';
import { usePhotoPicking } from './usePhotoPicking';
import { EditButtons } from '../../components/buttons/EditButtons';
import { StepButtons } from '../../components/buttons/StepButtons';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { formatDate, stepDate } from '../../domain/dates';
import { profitOf, totalsOf } from '../../domain/figures';
import { formatWon } from '../../domain/money';
import type { LoggedJob, WorkDate } from '../../domain/records';
import { countOf } from '../../domain/text';
import { useToaster } from '../../feedback/toaster';
import { useJobPhotos } from '../../hooks/useJobPhotos';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRetainedState } from '../../hooks/useRetainedState';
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
  // A line must not break after the minus sign, or a loss would read as a gain.
  const profit = formatWon(profitOf(totalsOf(jobs))).replace('−', '−\u2060');
  return `${countOf(jobs.length, 'job')} · profit ${profit}`;
}

export function DayEditor({ day, requestedDate, switching, show }: Props): ReactElement {
  const { id: jobId, workDate } = day.slot;
  const toaster = useToaster();
  const [sheet, openSheet] = useRetainedState<DaySheet | null>('sheet', null);
  const draft = useDraft(day, show);
  const form = useJobForm(day, draft, show);
  const { photos } = useJobPhotos(jobId);
  const picking = usePhotoPicking(day.slot, openSheet);
  const { sheet: leaveQuestion, beforeDropping } = useLeaveGuard(draft.failure !== null);
  const hasPhotos =
    photos && photos.stored.length + photos.arriving.length + photos.failed.length > 0;

  const forgetUnstored = draft.failure ? draft.forget : undefined;
  const switchTo = useCallback<SwitchTo>(
    (date, id, itsSheet) => {
      const arrive = (): void => {
        show(date, id);
        openSheet(itsSheet ?? null);
      };
      if (id === jobId) return arrive();
      beforeDropping(() => {
        forgetUnstored?.();
        toaster.hide();
        arrive();
      });
    },
    [beforeDropping, forgetUnstored, toaster, show, openSheet, jobId],
  );

  const save = (): void =>
    form.submit(async () => (form.renamed ? openSheet({ kind: 'renamed', jobId }) : form.save()));

  return (
    <Screen
      subject={workDate}
      sheet={
        leaveQuestion ??
        (sheet && !switching && (
          <DaySheets {...{ sheet, day, form, photos, picking, openSheet, show }} />
        ))
      }
      header={
        <ScreenHeader title={formatDate(workDate, 'withWeekday')} caption={daySummary(day.jobs)}>
          <StepButtons unit="day" step={(by) => stepDate(requestedDate, by)} onStep={switchTo} />
        </ScreenHeader>
      }
      footer={
        <EditButtons
          action={{ busy: form.busy, failure: form.failure ?? draft.failure }}
          canDelete={day.selected !== null}
          onSave={() => !switching && save()}
          onDelete={() => !switching && openSheet({ kind: 'delete', jobId })}
        />
      }
    >
      <DayJobList day={day} switchTo={switchTo} />
      {day.repeatable.length > 0 && (
        <RepeatStrip
          day={day}
          beforeRepeating={beforeDropping}
          onRepeated={({ id }) => {
            draft.forget();
            show(workDate, id);
          }}
        />
      )}
      <JobFormCard
        form={form}
        editable={!switching}
        isNew={day.selected === null}
        unsaved={form.changed || (day.selected === null && Boolean(hasPhotos))}
        onNewJob={() => switchTo(workDate)}
        onDiscard={() => openSheet({ kind: 'discard', jobId })}
      >
        <PhotoStrip jobId={jobId} photos={photos} picking={picking} openSheet={openSheet} />
      </JobFormCard>
      <CrewRow day={day} />
    </Screen>
  );
}
