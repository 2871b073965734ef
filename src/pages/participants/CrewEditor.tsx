import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PayCard } from './PayCard';
import { MemberRow, OfferRow } from './PayRows';
import { usePayForm } from './usePayForm';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { Card } from '../../components/cards/Card';
import { Figures, moneyFigures } from '../../components/cards/Figures';
import { InfoCard } from '../../components/cards/InfoCard';
import { InView } from '../../components/frames/InView';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { RowList } from '../../components/rows/RowList';
import { SectionLabel } from '../../components/rows/SectionLabel';
import { distinctNames, participantName, payNoteOf, workersToOffer } from '../../domain/crew';
import { formatDate } from '../../domain/dates';
import { totalsOf } from '../../domain/figures';
import type { Participant } from '../../domain/records';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { CrewView } from '../../services/CrewService';
import { layout } from '../../theme/layout';

const NEXT_OFFER = 90;

interface Props extends CrewView {
  onOpenWorkers: () => void;
}

export function CrewEditor({ job, workers, onOpenWorkers }: Props): ReactElement {
  const form = usePayForm(job);
  const hasRoomForIncome = !useIsNarrow();
  const names = useMemo(() => distinctNames(workers), [workers]);
  const offered = useMemo(() => workersToOffer(workers, job.crew), [workers, job.crew]);

  const nameOf = (member: Participant): string => {
    const worker = workers.find(({ id }) => id === member.workerId);
    return (
      (worker?.name === member.workerNameSnapshot && names.get(worker.id)) ||
      participantName(member)
    );
  };

  const header = (
    <View style={layout.compactStack}>
      {workers.length === 0 && (
        <InfoCard
          icon="crew"
          title="No saved workers"
          caption="Register your crew once, then pick them here."
        >
          <Button label="Workers" icon="crew" tone="onCard" onPress={onOpenWorkers} />
        </InfoCard>
      )}
      {(workers.length > 0 || form.editing) && (
        <InView when={form.loads}>
          <PayCard {...{ form, job, workers, names }} />
        </InView>
      )}
      {job.crew.length > 0 && <SectionLabel text={`On this job · ${job.crew.length}`} />}
      {job.crew.map((member) => (
        <InView
          key={member.id}
          when={member.workerId === form.justSaved?.workerId && form.justSaved}
          roomBelow={NEXT_OFFER}
        >
          <MemberRow
            name={nameOf(member)}
            pay={member.laborCost}
            note={payNoteOf(member, workers)}
            selected={member.id === form.editing?.id}
            onPress={() => form.edit(member)}
          />
        </InView>
      ))}
      {offered.length > 0 && <SectionLabel text="Tap to add" />}
    </View>
  );

  return (
    <Screen
      scrolls={false}
      header={
        <ScreenHeader
          title="Job Participants"
          caption={`${formatDate(job.workDate, 'monthAndDay')} · ${job.name}`}
        />
      }
      sheet={form.question}
      summary={
        <Card compact>
          <Figures
            figures={moneyFigures(totalsOf([job]), 'Total labour').slice(hasRoomForIncome ? 0 : 1)}
          />
        </Card>
      }
    >
      <RowList
        compact
        rows={offered}
        header={header}
        renderRow={(worker) => (
          <OfferRow worker={worker} name={names.get(worker.id) ?? worker.name} onAdd={form.add} />
        )}
        footer={
          workers.length > 0 && <TextLink label="Register someone new" onPress={onOpenWorkers} />
        }
      />
    </Screen>
  );
}
