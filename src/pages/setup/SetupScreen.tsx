import type { ReactElement } from 'react';

import { useSetupForm } from './useSetupForm';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { NameField } from '../../components/fields/NameField';
import { PasswordField } from '../../components/fields/PasswordField';
import { PhoneField } from '../../components/fields/PhoneField';
import { EntryScreen } from '../../components/frames/EntryScreen';
import { Welcome } from '../../components/frames/Welcome';
import { Notice } from '../../components/notices/Notice';

export function SetupScreen(): ReactElement {
  const form = useSetupForm();
  return (
    <EntryScreen>
      <Welcome title="Set up your log" caption="Bandal sends nothing anywhere." />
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
