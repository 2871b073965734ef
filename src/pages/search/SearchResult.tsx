import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { JobRow } from '../../components/rows/JobRow';
import { crewNames } from '../../domain/crew';
import { formatDate } from '../../domain/dates';
import { excerptAround } from '../../domain/highlight';
import type { LoggedJob } from '../../domain/records';
import { colors } from '../../theme/tokens';
import { fonts } from '../../theme/typography';

const LEAD_IN = 14;

function highlighted(text: string, term: string, lead: number): ReactElement | undefined {
  const excerpt = excerptAround(text, term, lead);
  if (excerpt === null) return undefined;
  return (
    <>
      {excerpt.before}
      <Text testID="match" style={styles.match}>
        {excerpt.match}
      </Text>
      {excerpt.after}
    </>
  );
}

interface Props {
  job: LoggedJob;
  term: string;
  onPress: () => void;
}

export function SearchResult({ job, term, onPress }: Props): ReactElement {
  const title = highlighted(job.name, term, Infinity);
  const crew = crewNames(job.crew);
  // With no match to show, the job was found by a worker's present name, so it shows the crew.
  const plain = (title ? job.details.replace(/\n/g, ' ') : '') || crew || undefined;
  return (
    <JobRow
      job={job}
      overline={formatDate(job.workDate, 'plain')}
      title={title}
      caption={highlighted(job.details, term, LEAD_IN) ?? highlighted(crew, term, LEAD_IN) ?? plain}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fonts.bold, color: colors.accentText, backgroundColor: colors.accentWash },
});
