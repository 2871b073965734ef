import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/buttons/Chip';
import { Notice } from '../../components/notices/Notice';
import type { JobSlot } from '../../domain/records';
import { offerCaption, useRepeat } from '../../hooks/useRepeat';
import type { Agenda } from '../../services/jobs/LedgerService';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';

interface Props {
  agenda: Agenda;
  onOpen: (slot: JobSlot) => void;
}

export function RepeatOffers({ agenda, onOpen }: Props): ReactElement {
  const { repeat, failure } = useRepeat(agenda.date, onOpen);
  return (
    <View style={layout.compactStack}>
      {agenda.repeatable.map((job) => (
        <View key={job.id} style={[layout.row, surfaces.row, styles.offer]}>
          <View style={layout.fill}>
            <AppText variant="strong" numberOfLines={2}>
              {job.name}
            </AppText>
            <AppText variant="caption">{offerCaption(job)}</AppText>
          </View>
          <Chip label={`Repeat ${job.name}`} text="Repeat" onPress={() => repeat(job, false)} />
        </View>
      ))}
      <Notice says={failure} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingLeft: 14, paddingRight: 10 },
});
