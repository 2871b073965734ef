import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { NewPasswordSheet } from './NewPasswordSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useLock } from '../../redux/lockStore';

interface Props {
  forgotPassword: boolean;
  onClose: () => void;
}

export function RestoredSheet({ forgotPassword, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const offersNewPassword = useLock((state) => state.offersNewPassword);
  const [resetting, setResetting] = useState(false);
  const finish = (): void => {
    onClose();
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
  };
  if (resetting) return <NewPasswordSheet onSaved={finish} onCancel={() => setResetting(false)} />;

  const leadsWithOffer = offersNewPassword && forgotPassword;
  const offer = offersNewPassword && (
    <>
      <Button
        label="Set a new password"
        icon="lock"
        tone={leadsWithOffer ? 'main' : 'onCard'}
        onPress={() => setResetting(true)}
      />
      <AppText variant="caption">
        Login offers this too, until you unlock, close Bandal, or leave it for five minutes.
      </AppText>
    </>
  );
  return (
    <Sheet
      title="Restore complete"
      caption={
        leadsWithOffer
          ? 'The backup brought its old password with it. Set one that you know.'
          : 'Unlock with the password that you had when the backup was made.'
      }
      onClose={finish}
    >
      {leadsWithOffer && offer}
      <Button
        label="Done"
        icon="check"
        tone={leadsWithOffer ? 'onCard' : 'main'}
        onPress={finish}
      />
      {!leadsWithOffer && offer}
    </Sheet>
  );
}
