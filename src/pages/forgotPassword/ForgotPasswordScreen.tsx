import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons/Button';
import { InfoCard } from '../../components/cards/InfoCard';
import { PhoneField } from '../../components/fields/PhoneField';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { AttemptNotice } from '../../components/notices/AttemptNotice';
import { ListRow } from '../../components/rows/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { phoneRules } from '../../domain/formRules';
import { useForm } from '../../hooks/useForm';
import { useLockout } from '../../hooks/useLockout';
import { usePresence } from '../../hooks/usePresence';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { wipe } = useServices();
  const [values, setValues] = useState({ phone: '' });
  const form = useForm(phoneRules, values, setValues);
  const wait = useLockout();
  const [asking, setAsking] = useState(false);

  // The number is a proof, and must not wait here for the next person.
  const forget = useCallback(() => {
    setValues({ phone: '' });
    setAsking(false);
  }, []);
  useEffect(() => navigation.addListener('blur', forget), [navigation, forget]);
  usePresence('background', forget);

  return (
    <Screen
      header={<ScreenHeader title="Forgot password" />}
      sheet={
        asking && (
          <ConfirmSheet
            title="Erase everything?"
            message="Every job, photo, worker and document on this phone will be gone. Only a backup file can bring them back."
            confirmLabel="Erase"
            onConfirm={() => wipe.eraseEverything(values)}
            onClose={forget}
          />
        )
      }
    >
      <AppText variant="note" color="secondary">
        The password is not stored anywhere, so it cannot be sent to you. There are two ways back
        in.
      </AppText>
      <ListRow
        icon="backup"
        title="Restore a backup"
        caption="Bring your records back, then set a new password."
        onPress={() => navigation.navigate('Backup')}
      />
      <InfoCard
        icon="trash"
        title="Start again"
        caption="Erases every job, photo, worker and document. This cannot be undone."
      >
        <PhoneField
          placeholder="Your mobile number"
          editable={wait === 0}
          {...form.field('phone')}
        />
        <AttemptNotice failure={form.failure} secondsToWait={wait} />
        <Button
          label="Erase everything"
          icon="trash"
          tone="caution"
          disabled={wait > 0}
          busy={form.busy}
          onPress={() => form.submit(() => wipe.checkNumber(values).then(() => setAsking(true)))}
        />
      </InfoCard>
    </Screen>
  );
}
