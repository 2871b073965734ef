import Constants from 'expo-constants';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenshotSetting } from './ScreenshotSetting';
import { RemoveSetAsideSheet, SetAsideCard } from './SetAsideLog';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { ReadFailure } from '../../components/notices/ReadFailure';
import { ListRow } from '../../components/rows/ListRow';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { owner, lock } = useServices();
  const details = useLiveQuery(useCallback(() => owner.details(), [owner]));
  const [removing, setRemoving] = useRetainedState('removing', false);
  return (
    <Screen
      sheet={removing && <RemoveSetAsideSheet onClose={() => setRemoving(false)} />}
      header={<ScreenHeader title="Settings" />}
      footer={<Button label="Lock now" icon="lock" onPress={() => lock.lockNow()} />}
    >
      <ReadFailure of={[details]} />
      <ListRow
        icon="person"
        title="Name and mobile number"
        caption={details.data ? `${details.data.name} · ${details.data.phone}` : ' '}
        onPress={() => navigation.navigate('OwnerDetails')}
      />
      <ListRow
        icon="lock"
        title="Change password"
        caption="Asked for each time you open Bandal."
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon="backup"
        title="Backup / Restore"
        caption="Keep a copy away from this phone."
        onPress={() => navigation.navigate('Backup')}
      />
      <ScreenshotSetting />
      <SetAsideCard onRemove={() => setRemoving(true)} />
      <View style={layout.centred}>
        <AppText variant="caption">Bandal {Constants.expoConfig?.version}</AppText>
      </View>
    </Screen>
  );
}
