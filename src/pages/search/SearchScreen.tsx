import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { SearchResult } from './SearchResult';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/buttons/IconButton';
import { InfoCard } from '../../components/cards/InfoCard';
import { Field } from '../../components/fields/Field';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { Icon } from '../../components/Icon';
import { ReadFailure } from '../../components/notices/ReadFailure';
import { RowList } from '../../components/rows/RowList';
import { exactWords } from '../../domain/searchWords';
import { cleanLine, countOf } from '../../domain/text';
import { useJobPages } from '../../hooks/useJobPages';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { search } = useServices();
  const [typed, setTyped] = useRetainedState('typed', '');
  const term = cleanLine(typed);
  const pages = useJobPages(
    useCallback(async (page) => search.jobs(await search.wordsOf(term), page), [search, term]),
  );
  // The last results stay until the next arrive, so the list does not blink at each letter.
  const shown = pages.loaded ?? (pages.latest?.jobs.length ? pages.latest : undefined);
  const found = shown?.jobs.length ?? 0;

  return (
    <Screen
      scrolls={false}
      header={
        <View style={layout.stack}>
          <ScreenHeader title="Search jobs" />
          <Field
            label="Search"
            hideLabel
            placeholder="Name, details or worker"
            autoFocus={navigation.isFocused()}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={typed}
            onChangeText={setTyped}
            leading={<Icon name="search" size={20} />}
            trailing={
              typed === '' ? undefined : (
                <IconButton
                  label="Clear"
                  icon="close"
                  ground="clear"
                  ink="secondary"
                  onPress={() => setTyped('')}
                />
              )
            }
          />
        </View>
      }
    >
      <RowList
        rows={shown?.jobs}
        onEndReached={pages.loadMore}
        header={
          found > 0 ? (
            <AppText variant="label">
              {shown?.hasMore ? `More than ${found} jobs` : countOf(found, 'job')}
            </AppText>
          ) : (
            <ReadFailure of={[pages]} />
          )
        }
        empty={
          term === '' ? (
            <InfoCard icon="search" title="Find any job" caption="Part of a word is enough." />
          ) : (
            <InfoCard
              icon="search"
              title="No jobs match"
              caption="Try a shorter word, or a worker’s name."
            />
          )
        }
        renderRow={(job) => (
          <SearchResult
            job={job}
            words={exactWords(term)}
            onPress={() => navigation.navigate('DayJobs', { date: job.workDate, jobId: job.id })}
          />
        )}
      />
    </Screen>
  );
}
