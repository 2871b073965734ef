import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { JobRow } from '../../components/rows/JobRow';
import { crewNames } from '../../domain/crew';
import { formatDate } from '../../domain/dates';
import { highlight } from '../../domain/highlight';
import type { LoggedJob } from '../../domain/records';
import type { SearchWord } from '../../domain/searchWords';
import { colors } from '../../theme/tokens';
import { fonts } from '../../theme/typography';

const LEAD_IN = 14;

function marked(text: string, words: SearchWord[], lead?: number): ReactNode {
  return highlight(text, words, lead)?.map((run, index) =>
    run.matched ? (
      <Text key={index} testID="match" style={styles.match}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

interface Props {
  job: LoggedJob;
  words: SearchWord[];
  onPress: () => void;
}

export function SearchResult({ job, words, onPress }: Props): ReactElement {
  const title = marked(job.name, words);
  const crew = crewNames(job.crew);
  // With no match to show, the job was found by a worker's present name, so it shows the crew.
  const plain = (title ? job.details.replace(/\n/g, ' ') : '') || crew || undefined;
  return (
    <JobRow
      job={job}
      overline={formatDate(job.workDate, 'plain')}
      title={title}
      caption={marked(job.details, words, LEAD_IN) ?? marked(crew, words, LEAD_IN) ?? plain}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fonts.bold, color: colors.accentText, backgroundColor: colors.accentWash },
});
