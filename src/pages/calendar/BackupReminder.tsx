import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AreaButton, TapArea } from '../../components/buttons/TapArea';
import { TextLink } from '../../components/buttons/TextLink';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/notices/Notice';
import { formatDate, localDate } from '../../domain/dates';
import { shieldTaps } from '../../feedback/TapShield';
import { useAction } from '../../hooks/useAction';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePresence } from '../../hooks/usePresence';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { sizes } from '../../theme/tokens';

export function BackupReminder({ onOpen }: { onOpen: () => void }): ReactElement | null {
  const { reminder } = useServices();
  const { data: status, reload } = useLiveQuery(useCallback(() => reminder.status(), [reminder]));
  usePresence('foreground', reload);
  const { run, failure } = useAction();
  if (!status?.isDue) return null;

  return (
    <>
      <View style={[layout.row, surfaces.row, styles.row]}>
        <TapArea onPress={onOpen} style={[layout.row, layout.fill, styles.target]}>
          <Icon name="backup" variant="Bulk" />
          <View style={layout.fill}>
            <AreaButton label="Time for a backup">
              <AppText variant="strong">Time for a backup</AppText>
            </AreaButton>
            <AppText variant="caption">
              {status.lastMadeAt === null
                ? 'No file on record yet'
                : `Last file made ${formatDate(localDate(status.lastMadeAt), 'plain')}`}
            </AppText>
          </View>
        </TapArea>
        <TextLink label="Later" onPress={() => run(() => reminder.putOff().then(shieldTaps))} />
      </View>
      <Notice says={failure} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  target: { minHeight: sizes.touch, paddingVertical: 6 },
});
