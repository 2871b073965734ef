import { useState, type ReactElement } from 'react';

import { NewPasswordFields } from '../../components/fields/NewPasswordFields';
import { PasswordField } from '../../components/fields/PasswordField';
import { ProofFormScreen } from '../../components/frames/ProofFormScreen';
import { passwordChangeRules } from '../../domain/formRules';
import { useToaster } from '../../feedback/toaster';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';

export function ChangePasswordScreen(): ReactElement {
  const { owner } = useServices();
  const toaster = useToaster();
  const goBack = useGoBack();
  const [values, setValues] = useState({ current: '', password: '', confirmation: '' });
  const form = useForm(passwordChangeRules, values, setValues);
  const save = (): void =>
    form.submit(async () => {
      await owner.changePassword(values);
      goBack();
      toaster.show('Password changed');
    });

  return (
    <ProofFormScreen
      title="Change password"
      note="A backup keeps the password that it was made with."
      action={form}
      onSave={save}
    >
      <PasswordField
        label="Old password"
        autoFocus
        {...form.field('current')}
        {...form.next('password')}
      />
      <NewPasswordFields form={form} onSubmit={save} />
    </ProofFormScreen>
  );
}
