import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { colors, radii } from '../../theme/tokens';

interface Props {
  title: string;
  percent: number;
  onCancel?: () => void;
}

export function ProgressSheet({ title, percent, onCancel }: Props): ReactElement {
  // A sleeping phone would pause work that can take minutes.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Sheet
      title={title}
      caption={`${percent}% · Keep Bandal open until this finishes.`}
      actions={onCancel && <Button label="Cancel" tone="onCard" grow={1} onPress={onCancel} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    marginVertical: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  done: { height: '100%', backgroundColor: colors.accent },
});
