import type { ReactElement } from 'react';

import { PayCard } from './PayCard';
import { usePayForm } from './usePayForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Figures, moneyFigures } from '../../components/Figures';
import { InfoCard } from '../../components/InfoCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextLink } from '../../components/TextLink';
import { participantName } from '../../domain/crew';
import { totalsOf } from '../../domain/figures';
import { formatWon } from '../../domain/money';
import type { JobWithCrew, Participant, Worker } from '../../domain/records';
import { useKept } from '../../hooks/useKept';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

interface Props {
  job: JobWithCrew;
  workers: Worker[];
  onOpenWorkers: () => void;
}

export function CrewEditor({ job, workers, onOpenWorkers }: Props): ReactElement {
  const form = usePayForm(job);
  const guard = useLeaveGuard(form.unsaved);
  const [removing, setRemoving] = useKept<Participant | undefined>('removing', undefined);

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
