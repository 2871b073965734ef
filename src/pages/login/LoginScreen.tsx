import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnlock } from './useUnlock';
import { WaitingRestore } from './WaitingRestore';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { Card } from '../../components/cards/Card';
import { PasswordField } from '../../components/fields/PasswordField';
import { EntryScreen } from '../../components/frames/EntryScreen';
import { Welcome } from '../../components/frames/Welcome';
import { AttemptNotice } from '../../components/notices/AttemptNotice';
import { useLockout } from '../../hooks/useLockout';
import { useLock } from '../../redux/lockStore';
import type { ScreenProps } from '../../routes/routeParams';
import { NewPasswordSheet } from '../backup/NewPasswordSheet';

export function LoginScreen({ navigation }: ScreenProps<'Entry'>): ReactElement {
  const form = useUnlock();
  const wait = useLockout();
  const offersNewPassword = useLock((state) => state.offersNewPassword);
  const [resetting, setResetting] = useState(false);
  const closeSheet = (): void => setResetting(false);
  return (
    <EntryScreen
      sheet={resetting && <NewPasswordSheet onSaved={closeSheet} onCancel={closeSheet} />}
    >
      <Welcome title="Welcome back" caption="Enter your password to open the log." airy />
      <WaitingRestore onOpen={() => navigation.navigate('Backup')} />
      <Card>
        <PasswordField
          // A new field when the wait ends, so that it takes the focus again.
          key={String(wait > 0)}
          label="Password"
          autoFocus={wait === 0 && navigation.isFocused()}
          editable={wait === 0}
          returnKeyType="go"
          submitBehavior="submit"
          onSubmitEditing={form.unlock}
          {...form.field('current')}
        />
        <AttemptNotice failure={form.failure} secondsToWait={wait} />
      </Card>
      <Button
        label="Unlock"
        icon="unlock"
        disabled={wait > 0}
        busy={form.busy}
        onPress={form.unlock}
      />
      {offersNewPassword && (
        <Button
          label="Set a new password"
          icon="lock"
          tone="onPage"
          onPress={() => setResetting(true)}
        />
      )}
      <View style={styles.links}>
        <TextLink label="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        <TextLink label="Forgot password?" onPress={() => navigation.navigate('ForgotPassword')} />
      </View>
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
