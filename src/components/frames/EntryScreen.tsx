import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from './Screen';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';
import { Button } from '../buttons/Button';

/** Setup and Login both end with the way to a backup, since a reinstalled app opens on Setup. */
export function EntryScreen({
  sheet,
  children,
}: {
  sheet?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation<ScreenProps<'Entry'>['navigation']>();
  return (
    <Screen sheet={sheet}>
      {children}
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
