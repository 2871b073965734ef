import { useCallback, type ReactElement } from 'react';

import { EditButtons } from '../../components/buttons/EditButtons';
import { Card } from '../../components/cards/Card';
import { Field } from '../../components/fields/Field';
import { NameField } from '../../components/fields/NameField';
import { LoadingScreen } from '../../components/frames/LoadingScreen';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { Icon } from '../../components/Icon';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { LIMITS, workerRules } from '../../domain/formRules';
import { countOf } from '../../domain/text';
import { useToaster } from '../../feedback/toaster';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';
import type { WorkerView } from '../../services/WorkerService';

function WorkerForm({ id, worker, jobCount }: WorkerView & { id: string }): ReactElement {
  const { workers } = useServices();
  const toaster = useToaster();
  const saved = { name: worker?.name ?? '', contact: worker?.contact ?? '' };
  const [values, setValues] = useRetainedState('values', saved);
  const [deleting, setDeleting] = useRetainedState('deleting', false);
  const form = useForm(workerRules, values, setValues, values);
  const guard = useLeaveGuard(values.name !== saved.name || values.contact !== saved.contact);

  const finish = (message: string): void => {
    guard.leave();
    toaster.show(message);
  };
  const save = (): void =>
    form.submit(() => workers.save(id, values).then(() => finish('Worker saved')));

  const deletion = deleting && worker && (
    <ConfirmSheet
      title={`Delete ${worker.name}?`}
      message={
        jobCount === 0
          ? 'This worker is on no job.'
          : `This worker is on ${countOf(jobCount, 'job')}. The name and pay stay there, marked “(deleted)”.`
      }
      confirmLabel="Delete"
      onConfirm={() => workers.remove(id).then(() => finish('Worker deleted'))}
      onClose={() => setDeleting(false)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={worker ? 'Edit worker' : 'New worker'} />}
      sheet={guard.sheet ?? deletion}
      footer={
        <EditButtons
          action={form}
          saveLabel="Save"
          canDelete={worker !== null}
          onSave={save}
          onDelete={() => setDeleting(true)}
        />
      }
    >
      <Card>
        <NameField
          autoFocus={worker === null}
          hint={jobCount > 0 ? 'Past jobs keep the name that they were logged with.' : undefined}
          {...form.field('name')}
          {...form.next('contact')}
        />
        <Field
          label="Contact"
          placeholder="Optional"
          limit={LIMITS.contact}
          leading={<Icon name="phone" size={20} />}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={save}
          {...form.field('contact')}
        />
      </Card>
    </Screen>
  );
}

export function WorkerFormScreen({ route }: ScreenProps<'WorkerForm'>): ReactElement {
  const id = route.params.workerId;
  const { workers } = useServices();
  const query = useLiveQuery(useCallback(() => workers.open(id), [workers, id]));
  return query.data ? (
    <WorkerForm id={id} {...query.data} />
  ) : (
    <LoadingScreen title="Worker" query={query} />
  );
}
