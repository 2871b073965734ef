import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { AreaButton, TapArea } from '../../components/buttons/TapArea';
import { Icon } from '../../components/Icon';
import { formatWon } from '../../domain/money';
import type { RatedWorker } from '../../domain/records';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { colors, sizes } from '../../theme/tokens';

interface MemberProps {
  name: string;
  pay: number;
  note: string | undefined;
  selected: boolean;
  onPress: () => void;
}

/** Someone on the job. */
export function MemberRow({ name, pay, note, selected, onPress }: MemberProps): ReactElement {
  return (
    <TapArea
      onPress={onPress}
      style={[layout.row, surfaces.row, styles.row, selected && surfaces.selected]}
    >
      <AreaButton label={name} accessibilityState={{ selected }} />
      <AppText variant="strong" style={layout.fill} aria-hidden>
        {name}
      </AppText>
      {pay === 0 && <Icon name="warning" color="warning" size={16} />}
      {note !== undefined && (
        <AppText variant="chip" color="warning" inControl>
          {note}
        </AppText>
      )}
      <AppText variant="strong" figures inControl>
        {formatWon(pay)}
      </AppText>
    </TapArea>
  );
}

interface OfferProps {
  worker: RatedWorker;
  name: string;
  onAdd: (worker: RatedWorker) => void;
}

/** Someone who could be added. */
export function OfferRow({ worker, name, onAdd }: OfferProps): ReactElement {
  return (
    <TapArea
      onPress={() => onAdd(worker)}
      style={[layout.row, surfaces.row, styles.row, styles.offer]}
    >
      <AreaButton label={`Add ${name}`} />
      <Icon name="addCircle" />
      <AppText variant="note" style={layout.fill} aria-hidden>
        {name}
      </AppText>
      <AppText variant="note" color="secondary" figures inControl>
        {worker.usualPay === null ? 'No pay yet' : formatWon(worker.usualPay)}
      </AppText>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, gap: 8, paddingHorizontal: 14, paddingVertical: 4 },
  offer: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.cardWash },
});
