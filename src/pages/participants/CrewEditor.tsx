import type { ReactElement } from 'react';

import { PayCard } from './PayCard';
import { usePayForm } from './usePayForm';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { Card } from '../../components/cards/Card';
import { Figures, moneyFigures } from '../../components/cards/Figures';
import { InfoCard } from '../../components/cards/InfoCard';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { ListRow } from '../../components/rows/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { participantName } from '../../domain/crew';
import { totalsOf } from '../../domain/figures';
import { formatWon } from '../../domain/money';
import type { LoggedJob, Participant, Worker } from '../../domain/records';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRetainedState } from '../../hooks/useRetainedState';

interface Props {
  job: LoggedJob;
  workers: Worker[];
  onOpenWorkers: () => void;
}

export function CrewEditor({ job, workers, onOpenWorkers }: Props): ReactElement {
  const form = usePayForm(job);
  const guard = useLeaveGuard(form.unsaved);
  const [removing, setRemoving] = useRetainedState<Participant | undefined>('removing', undefined);

  const removal = removing && (
    <ConfirmSheet
      title={`Take ${removing.workerNameSnapshot} off this job?`}
      message={`Their pay of ${formatWon(removing.laborCost)} comes off the job’s labour.`}
      confirmLabel="Delete"
      onConfirm={() => form.remove(removing)}
      onClose={() => setRemoving(undefined)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Job Participants" caption={job.name} />}
      subject={form.participantId}
      sheet={guard.sheet ?? removal}
      summary={
        <Card>
          <Figures figures={moneyFigures(totalsOf([job]), 'Total labour')} />
        </Card>
      }
    >
      {workers.length === 0 && (
        <InfoCard
          icon="crew"
          title="No saved workers"
          caption="Register your crew once, then pick them here."
        >
          <Button label="Workers" icon="crew" tone="onCard" onPress={onOpenWorkers} />
        </InfoCard>
      )}
      {(workers.length > 0 || form.editing) && (
        <PayCard form={form} workers={workers} onDelete={() => setRemoving(form.editing)} />
      )}
      {job.crew.map((member) => (
        <ListRow
          key={member.id}
          title={participantName(member)}
          caption={workers.find(({ id }) => id === member.workerId)?.contact}
          amount={formatWon(member.laborCost)}
          selected={member.id === form.participantId}
          onPress={() => form.edit(member)}
        />
      ))}
      {workers.length > 0 && <TextLink label="Register someone new" onPress={onOpenWorkers} />}
    </Screen>
  );
}
