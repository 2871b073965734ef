import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnlock } from './useUnlock';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { Card } from '../../components/cards/Card';
import { PasswordField } from '../../components/fields/PasswordField';
import { EntryScreen } from '../../components/frames/EntryScreen';
import { Welcome } from '../../components/frames/Welcome';
import { AttemptNotice } from '../../components/notices/AttemptNotice';
import { useLockout } from '../../hooks/useLockout';
import type { ScreenProps } from '../../routes/routeParams';

export function LoginScreen({ navigation }: ScreenProps<'Entry'>): ReactElement {
  const form = useUnlock();
  const wait = useLockout();
  return (
    <EntryScreen>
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
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
