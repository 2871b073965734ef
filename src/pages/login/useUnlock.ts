import { useState } from 'react';

import { passwordRules } from '../../domain/formRules';
import { useForm, type Form } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';

const EMPTY = { current: '' };

export function useUnlock(): Form<'current'> & { unlock: () => void } {
  const { lock } = useServices();
  const [values, setValues] = useState(EMPTY);
  const form = useForm(passwordRules, values, setValues);
  return {
    ...form,
    unlock: () => form.submit(() => lock.unlock(values.current).finally(() => setValues(EMPTY))),
  };
}
