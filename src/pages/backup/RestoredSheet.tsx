import { useState, type ReactElement } from 'react';

import { AttemptSheet } from './AttemptSheet';
import { Button } from '../../components/buttons/Button';
import { NewPasswordFields } from '../../components/fields/NewPasswordFields';
import { PhoneField } from '../../components/fields/PhoneField';
import { Sheet } from '../../components/sheets/Sheet';
import { passwordResetRules } from '../../domain/formRules';
import { useToaster } from '../../feedback/toaster';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';

interface Props {
  offersNewPassword: boolean;
  onDone: () => void;
}

export function RestoredSheet({ offersNewPassword, onDone }: Props): ReactElement {
  const { owner, backup } = useServices();
  const toaster = useToaster();
  const [resetting, setResetting] = useState(false);
  const [values, setValues] = useState({ phone: '', password: '', confirmation: '' });
  const form = useForm(passwordResetRules, values, setValues);
  const finish = (): void => form.run(() => backup.dismiss().then(onDone));
  const reset = (): void =>
    form.submit(async () => {
      await owner.resetPasswordAfterRestore(values);
      onDone();
      toaster.show('Password changed');
    });

  if (resetting && offersNewPassword) {
    return (
      <AttemptSheet
        title="Set a new password"
        caption="Give the mobile number that this backup was made with."
        submitLabel="Save"
        action={form}
        onSubmit={reset}
        onClose={() => setResetting(false)}
      >
        <PhoneField autoFocus {...form.field('phone')} {...form.next('password')} />
        <NewPasswordFields form={form} onSubmit={reset} />
      </AttemptSheet>
    );
  }
  return (
    <Sheet
      title="Restore complete"
      caption="Unlock with the password that you had when the backup was made."
      onClose={finish}
    >
      <Button label="Done" icon="check" busy={form.busy} onPress={finish} />
      {offersNewPassword && (
        <Button label="Set a new password" tone="onCard" onPress={() => setResetting(true)} />
      )}
    </Sheet>
  );
}
