import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSetupForm } from './useSetupForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NameField } from '../../components/NameField';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { Welcome } from '../../components/Welcome';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';

export function SetupScreen({ navigation }: ScreenProps<'Entry'>): ReactElement {
  const form = useSetupForm();
  return (
    <Screen>
      <Welcome title="Set up your log" caption="Everything stays on this phone." />
      <Card>
        <NameField {...form.field('name')} {...form.next('password')} />
        <PasswordField
          label="Password"
          placeholder="4 to 20 characters"
          {...form.field('password')}
          {...form.next('confirmation')}
        />
        <PasswordField
          label="Confirm password"
          {...form.field('confirmation')}
          {...form.next('phone')}
        />
        <PhoneField
          hint="You will need this number if you forget the password."
          returnKeyType="done"
          onSubmitEditing={form.save}
          {...form.field('phone')}
        />
        <Notice says={form.failure} icon="info" />
      </Card>
      <Button
        label="Save"
        icon="check"
        disabled={!form.valid}
        busy={form.busy}
        onPress={form.save}
      />
      <View style={layout.spacer} />
      <Button
        label="Backup / Restore"
        icon="backup"
        tone="onPage"
        onPress={() => navigation.navigate('Backup')}
      />
    </Screen>
  );
}
