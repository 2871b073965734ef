import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { Icon } from '../Icon';

export function PhoneField(props: Omit<FieldProps, 'label'>): ReactElement {
  // No autofill: the number is a proof, and the phone would hand it to whoever holds it.
  return (
    <Field
      label="Mobile number"
      keyboardType="phone-pad"
      autoComplete="off"
      leading={<Icon name="phone" size={20} />}
      {...props}
    />
  );
}
