import type { ReactElement } from 'react';

import { PasswordField } from './PasswordField';
import type { Form } from '../../hooks/useForm';

interface Props {
  form: Pick<Form<'password' | 'confirmation'>, 'field' | 'next'>;
  onSubmit: () => void;
}

export function NewPasswordFields({ form, onSubmit }: Props): ReactElement {
  return (
    <>
      <PasswordField
        label="New password"
        placeholder="4 to 20 characters"
        {...form.field('password')}
        {...form.next('confirmation')}
      />
      <PasswordField
        label="Confirm password"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        {...form.field('confirmation')}
      />
    </>
  );
}
