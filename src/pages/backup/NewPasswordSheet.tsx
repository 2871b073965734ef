import { useState, type ReactElement } from 'react';

import { AttemptSheet } from './AttemptSheet';
import { NewPasswordFields } from '../../components/fields/NewPasswordFields';
import { PhoneField } from '../../components/fields/PhoneField';
import { passwordResetRules } from '../../domain/formRules';
import { useToaster } from '../../feedback/toaster';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';

interface Props {
  onSaved: () => void;
  onCancel: () => void;
}

export function NewPasswordSheet({ onSaved, onCancel }: Props): ReactElement {
  const { owner } = useServices();
  const toaster = useToaster();
  const [values, setValues] = useState({ phone: '', password: '', confirmation: '' });
  const form = useForm(passwordResetRules, values, setValues);
  const save = (): void =>
    form.submit(async () => {
      await owner.resetPasswordAfterRestore(values);
      onSaved();
      toaster.show('Password changed');
    });

  return (
    <AttemptSheet
      title="Set a new password"
      caption="Give the mobile number that this backup was made with."
      submitLabel="Save"
      action={form}
      onSubmit={save}
      onClose={onCancel}
    >
      <PhoneField autoFocus {...form.field('phone')} {...form.next('password')} />
      <NewPasswordFields form={form} onSubmit={save} />
    </AttemptSheet>
  );
}
