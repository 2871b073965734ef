import { useEffect, useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import type { PayForm } from './usePayForm';
import { WorkerDropdown } from './WorkerDropdown';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/buttons/Chip';
import { EditButtons } from '../../components/buttons/EditButtons';
import { Card } from '../../components/cards/Card';
import { FieldPair } from '../../components/fields/FieldPair';
import { MoneyField } from '../../components/fields/MoneyField';
import { InView } from '../../components/frames/InView';
import { Notice } from '../../components/notices/Notice';
import { alreadyOnJob, participantName } from '../../domain/crew';
import { formatWon, parseWon, wonAsInput } from '../../domain/money';
import { DAY_SHARES, payForShare } from '../../domain/usualPay';
import type { CrewView } from '../../services/CrewService';
import { layout } from '../../theme/layout';

interface Props extends CrewView {
  form: PayForm;
  names: Map<string, string>;
}

export function PayCard({ form, job, workers, names }: Props): ReactElement {
  const { editing } = form;
  const cost = form.field('laborCost');
  const chosen = workers.find(({ id }) => id === form.workerId);
  // On a worker's first job, the pay that they have on it stands for a day.
  const dayPay = chosen?.usualPay ?? editing?.laborCost ?? 0;
  // On a short phone, the keyboard leaves the buttons below the edge of the list.
  const [keyboardOpenings, countOpening] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => countOpening());
    return () => subscription.remove();
  }, []);

  return (
    <Card>
      <FieldPair>
        <WorkerDropdown
          {...{ job, workers, names }}
          value={names.get(form.workerId ?? '') ?? (editing ? participantName(editing) : 'Choose')}
          error={form.workerError}
          onChoose={form.choose}
        />
        <MoneyField label="Labour cost" onSubmitEditing={form.save} {...cost} />
      </FieldPair>
      {dayPay > 0 && (
        <View style={[styles.line, styles.shares]}>
          <AppText variant="caption" style={layout.spacer} inControl>
            {chosen?.usualPay ? 'Usual' : 'Now'} {formatWon(dayPay)}
          </AppText>
          <View style={styles.line}>
            {DAY_SHARES.map(({ label, halves }) => (
              <Chip
                key={label}
                label={label}
                selected={parseWon(cost.value) === payForShare(dayPay, halves)}
                onPress={() => cost.onChangeText(wonAsInput(payForShare(dayPay, halves)))}
              />
            ))}
          </View>
        </View>
      )}
      <Notice
        tone="warning"
        says={form.chosenAgain && chosen && { message: alreadyOnJob(chosen.name) }}
      />
      <InView when={keyboardOpenings} style={layout.stack}>
        <EditButtons
          action={form}
          canDelete={editing !== undefined}
          onSave={form.save}
          onDelete={form.remove}
        />
      </InView>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  shares: { marginVertical: -6 },
});
