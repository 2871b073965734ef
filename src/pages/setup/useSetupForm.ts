import { useState } from 'react';

import { setupRules } from '../../domain/formRules';
import { useForm, type BoundField, type Form } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';

const EMPTY = { name: '', password: '', confirmation: '', phone: '' };

type Name = keyof typeof EMPTY;

interface SetupForm extends Form<Name> {
  field: (name: Name) => BoundField & { onFocus: () => void };
  save: () => void;
}

export function useSetupForm(): SetupForm {
  const { owner } = useServices();
  const [values, setValues] = useState(EMPTY);
  const form = useForm(setupRules, values, setValues);
  const order = Object.keys(EMPTY) as Name[];
  return {
    ...form,
    // Save is disabled until all is well, so each field that was passed must say what it lacks.
    field: (name) => ({
      ...form.field(name),
      onFocus: () => form.reveal(order.slice(0, order.indexOf(name))),
    }),
    save: () => form.submit(() => owner.setUp(values)),
  };
}
