import type { ReactElement } from 'react';

import type { PayForm } from './usePayForm';
import { WorkerDropdown } from './WorkerDropdown';
import { EditButtons } from '../../components/buttons/EditButtons';
import { Card } from '../../components/cards/Card';
import { FieldPair } from '../../components/fields/FieldPair';
import { MoneyField } from '../../components/fields/MoneyField';
import { Notice } from '../../components/notices/Notice';
import { alreadyOnJob, participantName } from '../../domain/crew';
import type { Worker } from '../../domain/records';

interface Props {
  form: PayForm;
  workers: Worker[];
  onDelete: () => void;
}

export function PayCard({ form, workers, onDelete }: Props): ReactElement {
  const { editing } = form;
  const chosen = workers.find(({ id }) => id === form.workerId);
  return (
    <Card>
      <FieldPair>
        <WorkerDropdown
          workers={workers}
          chosenId={form.workerId}
          fallback={editing ? participantName(editing) : 'Choose'}
          error={form.workerError}
          onChoose={form.choose}
        />
        <MoneyField label="Labour cost" onSubmitEditing={form.save} {...form.field('laborCost')} />
      </FieldPair>
      <Notice
        tone="warning"
        says={form.chosenAgain && chosen && { message: alreadyOnJob(chosen.name) }}
      />
      <EditButtons
        action={form}
        canDelete={editing !== undefined}
        onSave={form.save}
        onDelete={onDelete}
      />
    </Card>
  );
}
