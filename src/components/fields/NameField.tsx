import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { LIMITS } from '../../domain/formRules';
import { Icon } from '../Icon';

export function NameField(props: Omit<FieldProps, 'label'>): ReactElement {
  return (
    <Field
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
      limit={LIMITS.personName}
      leading={<Icon name="person" size={20} />}
      {...props}
    />
  );
}
