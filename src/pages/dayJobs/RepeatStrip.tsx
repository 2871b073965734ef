import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AreaButton, TapArea } from '../../components/buttons/TapArea';
import { Checkbox } from '../../components/fields/Checkbox';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/notices/Notice';
import { formatWon } from '../../domain/money';
import type { JobSlot, WorkDate } from '../../domain/records';
import { useTapShield } from '../../feedback/TapShield';
import { offerCaption, useRepeat } from '../../hooks/useRepeat';
import { useRetainedState } from '../../hooks/useRetainedState';
import type { DayView } from '../../services/jobs/LedgerService';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { sizes } from '../../theme/tokens';

interface Props {
  day: DayView;
  beforeRepeating: (repeat: () => void) => void;
  onRepeated: (slot: JobSlot) => void;
}

/** Recent jobs side by side, so that the form below stays in view. */
export function RepeatStrip({
  day: { slot, repeatable },
  beforeRepeating,
  onRepeated,
}: Props): ReactElement {
  // Off by default and for each repeat, so that a job of several days is not paid once for each.
  const [incomeOn, setIncomeOn] = useRetainedState<WorkDate | null>('repeatsIncomeOn', null);
  const withIncome = incomeOn === slot.workDate;
  const { repeat, failure } = useRepeat(slot.workDate, (repeated) => {
    setIncomeOn(null);
    onRepeated(repeated);
  });
  // It appears where "+ New job" was just tapped.
  useTapShield();

  return (
    <View>
      <View style={[layout.row, styles.heading]}>
        <AppText variant="label" style={layout.spacer}>
          Repeat
        </AppText>
        {repeatable.some((job) => job.income > 0) && (
          <Checkbox
            label="Copy the income too"
            checked={withIncome}
            onChange={(checked) => setIncomeOn(checked ? slot.workDate : null)}
          />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.offers}
      >
        {repeatable.map((job) => (
          <TapArea
            key={job.id}
            onPress={() => beforeRepeating(() => repeat(job, withIncome))}
            style={[layout.row, surfaces.row, styles.offer]}
          >
            <Icon name="repeat" size={20} />
            <View style={layout.shrink}>
              <AppText variant="strong" numberOfLines={1} inControl>
                {job.name}
              </AppText>
              <AppText variant="caption" numberOfLines={1} inControl>
                {withIncome ? formatWon(job.income) : offerCaption(job)}
              </AppText>
            </View>
            <AreaButton label={`Repeat ${job.name}`} />
          </TapArea>
        ))}
      </ScrollView>
      <Notice says={failure} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touch, marginTop: -10, marginBottom: -2, paddingHorizontal: 4 },
  scroller: { marginHorizontal: -sizes.gutter },
  offers: { flexGrow: 1, gap: 8, paddingHorizontal: sizes.gutter },
  // At this width a third one shows at the edge, as the sign that there is more.
  offer: { flexGrow: 1, width: 166, gap: 7, paddingHorizontal: 9, paddingVertical: 8 },
});
