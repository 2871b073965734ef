import { useState, type ReactElement } from 'react';

import { AttemptSheet } from './AttemptSheet';
import type { ProofRequest } from './useBackupStart';
import { PasswordField } from '../../components/fields/PasswordField';
import { passwordRules } from '../../domain/formRules';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';

const REASONS = {
  backup: 'A backup holds every record, so only you may make one.',
  restore: 'A restore replaces the records on this phone.',
};

export function ProofSheet({
  action,
  proof,
  forgotPassword,
  onClose,
}: ProofRequest & { onClose: () => void }): ReactElement {
  const { backup } = useServices();
  const [values, setValues] = useState({ current: '' });
  const form = useForm(passwordRules, values, setValues);
  const submit = (): void =>
    form.submit(() => backup.start(action, values.current, forgotPassword).then(onClose));
  return (
    <AttemptSheet
      title={`Enter your ${proof}`}
      caption={REASONS[action]}
      submitLabel="Continue"
      action={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <PasswordField
        label="Password"
        hint={proof === 'password' ? undefined : 'Forgot it? Type your mobile number here.'}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submit}
        {...form.field('current')}
      />
    </AttemptSheet>
  );
}
