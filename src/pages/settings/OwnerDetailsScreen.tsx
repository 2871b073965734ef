import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { NameField } from '../../components/fields/NameField';
import { PasswordField } from '../../components/fields/PasswordField';
import { PhoneField } from '../../components/fields/PhoneField';
import { LoadingScreen } from '../../components/frames/LoadingScreen';
import { ProofFormScreen } from '../../components/frames/ProofFormScreen';
import { ownerEditRules } from '../../domain/formRules';
import { useToaster } from '../../feedback/toaster';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { OwnerDetails } from '../../services/lock/OwnerService';

const TITLE = 'Your details';

function OwnerForm({ saved }: { saved: OwnerDetails }): ReactElement {
  const { owner } = useServices();
  const toaster = useToaster();
  const [details, setDetails] = useRetainedState('details', saved);
  const [password, setPassword] = useState('');
  const values = useMemo(() => ({ ...details, current: password }), [details, password]);
  const form = useForm(ownerEditRules, values, ({ current, ...typed }) => {
    setPassword(current);
    setDetails(typed);
  });
  const guard = useLeaveGuard(details.name !== saved.name || details.phone !== saved.phone);
  const save = (): void =>
    form.submit(async () => {
      await owner.edit(values);
      guard.leave();
      toaster.show('Details saved');
    });

  return (
    <ProofFormScreen
      title={TITLE}
      note="Your password confirms the change."
      action={form}
      onSave={save}
      sheet={guard.sheet}
    >
      <NameField {...form.field('name')} {...form.next('phone')} />
      <PhoneField
        hint="You will need this number if you forget the password."
        {...form.field('phone')}
        {...form.next('current')}
      />
      <PasswordField
        label="Password"
        returnKeyType="done"
        onSubmitEditing={save}
        {...form.field('current')}
      />
    </ProofFormScreen>
  );
}

export function OwnerDetailsScreen(): ReactElement {
  const { owner } = useServices();
  const query = useLiveQuery(useCallback(() => owner.details(), [owner]));
  return query.data ? (
    <OwnerForm saved={query.data} />
  ) : (
    <LoadingScreen title={TITLE} query={query} />
  );
}
