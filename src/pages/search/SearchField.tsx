import type { ReactElement } from 'react';

import { IconButton } from '../../components/buttons/IconButton';
import { Field, type FieldProps } from '../../components/fields/Field';
import { Icon } from '../../components/Icon';

export function SearchField(
  props: Pick<FieldProps, 'value' | 'onChangeText' | 'autoFocus'>,
): ReactElement {
  const clear = (
    <IconButton
      label="Clear"
      icon="close"
      ground="clear"
      ink="secondary"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Field
      label="Search"
      hideLabel
      placeholder="Name, details or worker"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={20} />}
      trailing={props.value === '' ? undefined : clear}
      {...props}
    />
  );
}
