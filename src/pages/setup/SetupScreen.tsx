import type { ReactElement } from 'react';

import { useSetupForm } from './useSetupForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EntryScreen } from '../../components/EntryScreen';
import { NameField } from '../../components/NameField';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { PhoneField } from '../../components/PhoneField';
import { Welcome } from '../../components/Welcome';

export function SetupScreen(): ReactElement {
  const form = useSetupForm();
  return (
    <EntryScreen>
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
    </EntryScreen>
  );
}
