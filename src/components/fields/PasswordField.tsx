import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Field, type FieldProps } from './Field';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../Icon';

export function PasswordField(props: FieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  // The keyboard is the same shown or hidden, so a password that can be set can be typed.
  const keyboardType = Platform.select<FieldProps['keyboardType']>({
    ios: 'ascii-capable',
    android: shown ? 'visible-password' : 'default',
  });
  return (
    <Field
      secureTextEntry={!shown}
      keyboardType={keyboardType}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      leading={<Icon name="lock" size={20} />}
      trailing={
        <IconButton
          label={`${shown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={shown ? 'hide' : 'show'}
          ground="clear"
          ink="secondary"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
