import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberPadSwitch } from './NumberPadSwitch';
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
import { useServices } from '../../hooks/useServices';
import { useLock } from '../../redux/lockStore';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';
import { NewPasswordSheet } from '../backup/NewPasswordSheet';

export function LoginScreen({ navigation }: ScreenProps<'Entry'>): ReactElement {
  const { numberPad } = useServices();
  const onNumberPad = useSyncExternalStore(numberPad.isOn.subscribe, numberPad.isOn.get);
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
          // A new field when the wait ends or the keyboard changes, so that it takes the focus.
          key={`${wait > 0} ${onNumberPad}`}
          label="Password"
          autoFocus={wait === 0 && navigation.isFocused()}
          editable={wait === 0}
          {...(onNumberPad && { keyboardType: 'number-pad' })}
          returnKeyType="go"
          submitBehavior="submit"
          onSubmitEditing={form.unlock}
          {...form.field('current')}
        />
        <AttemptNotice failure={form.failure} secondsToWait={wait} />
      </Card>
      <View style={layout.row}>
        <NumberPadSwitch isOn={onNumberPad} onPress={() => numberPad.toggle()} />
        <Button
          grow={1}
          label="Unlock"
          icon="unlock"
          disabled={wait > 0}
          busy={form.busy}
          onPress={form.unlock}
        />
      </View>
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
