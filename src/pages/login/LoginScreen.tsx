import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnlock } from './useUnlock';
import { AttemptNotice } from '../../components/AttemptNotice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { Welcome } from '../../components/Welcome';
import { useLockout } from '../../hooks/useLockout';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';

export function LoginScreen({ navigation }: ScreenProps<'Entry'>): ReactElement {
  const form = useUnlock();
  const wait = useLockout();
  return (
    <Screen>
      <Welcome title="Welcome back" caption="Enter your password to open the log." airy />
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
      <View style={styles.links}>
        <TextLink label="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        <TextLink label="Forgot password?" onPress={() => navigation.navigate('ForgotPassword')} />
      </View>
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

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
