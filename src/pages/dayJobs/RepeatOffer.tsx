import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShowDay } from './dayTypes';
import { IncomeChoice } from './IncomeChoice';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/notices/Notice';
import { formatDate } from '../../domain/dates';
import type { LoggedJob, WorkDate } from '../../domain/records';
import { countOf } from '../../domain/text';
import { useToaster } from '../../feedback/toaster';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';

interface Props {
  job: LoggedJob;
  date: WorkDate;
  show: ShowDay;
}

export function RepeatOffer({ job, date, show }: Props): ReactElement {
  const { copies } = useServices();
  const toaster = useToaster();
  const { run, busy, failure } = useAction();
  const [withIncome, setWithIncome] = useState(false);
  const workers = job.crew.filter((member) => member.workerId !== null).length;
  const repeat = (): void =>
    run(async () => {
      show(date, (await copies.repeat(job.id, date, withIncome)).id);
      toaster.show('Job repeated');
    });

  return (
    <>
      <View style={layout.wrap}>
        <View style={styles.source}>
          <AppText variant="strong">{job.name}</AppText>
          <AppText variant="caption">
            {formatDate(job.workDate, 'plain')} · {countOf(workers, 'worker')}
          </AppText>
        </View>
        <Button label="Repeat" icon="repeat" tone="onCard" grow={1} busy={busy} onPress={repeat} />
      </View>
      <IncomeChoice income={job.income} checked={withIncome} onChange={setWithIncome} />
      <Notice says={failure} />
    </>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 100, flexBasis: 130, justifyContent: 'center' },
});
