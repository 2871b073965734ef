import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { PhotoGroup } from './PhotoGroup';
import { SearchField } from './SearchField';
import { SearchResult } from './SearchResult';
import { SearchSummary, type SearchView } from './SearchSummary';
import { SelectionBar } from './SelectionBar';
import { usePhotoSelection } from './usePhotoSelection';
import { useSearch } from './useSearch';
import { Chip } from '../../components/buttons/Chip';
import { InfoCard } from '../../components/cards/InfoCard';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { ReadFailure } from '../../components/notices/ReadFailure';
import { RowList } from '../../components/rows/RowList';
import type { Photo } from '../../domain/records';
import { isBlank } from '../../domain/text';
import { usePhotoSharing } from '../../hooks/usePhotoSharing';
import { useRetainedState } from '../../hooks/useRetainedState';
import type { ScreenProps } from '../../routes/routeParams';
import { layout } from '../../theme/layout';

const EMPTY = {
  query: {
    icon: 'search',
    title: 'Find any job',
    caption: 'Parts of words are enough, in any order.',
  },
  jobs: { icon: 'search', title: 'No jobs match', caption: 'Try fewer words, or a worker’s name.' },
  photos: { icon: 'album', title: 'These jobs have no photos' },
} as const;

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const [typed, setTyped] = useRetainedState('typed', route.params?.query ?? '');
  const [view, setView] = useRetainedState<SearchView>('view', 'jobs');
  const { words, jobs, loadMore, totals, reads } = useSearch(typed, view === 'photos');
  const selection = usePhotoSelection(words);
  const sharing = usePhotoSharing(selection.chosen);

  const hasRows = Boolean(jobs?.length);
  const mayHaveMatches = hasRows || (view === 'photos' && words.length > 0 && totals?.jobs !== 0);

  const openPhoto = ({ id }: Photo): void => {
    const index = (jobs ?? []).flatMap((job) => job.photos).findIndex((photo) => photo.id === id);
    navigation.navigate('SearchPhotos', { words, index });
  };

  return (
    <Screen
      scrolls={false}
      sheet={sharing.sheet}
      header={
        <View style={layout.stack}>
          <ScreenHeader title="Search jobs">
            {selection.chosen ? <Chip label="Cancel" onPress={selection.stop} /> : undefined}
          </ScreenHeader>
          <SearchField
            autoFocus={navigation.isFocused() && typed === ''}
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              selection.stop();
            }}
          />
        </View>
      }
      footer={
        view === 'photos' && hasRows && <SelectionBar selection={selection} sharing={sharing} />
      }
    >
      <RowList
        key={view}
        rows={jobs}
        subject={words}
        onEndReached={loadMore}
        header={
          <>
            <ReadFailure of={reads} />
            {mayHaveMatches && (
              <SearchSummary
                totals={totals}
                view={view}
                onView={(chosen) => {
                  Keyboard.dismiss();
                  selection.stop();
                  setView(chosen);
                }}
              />
            )}
          </>
        }
        empty={
          <InfoCard
            {...(mayHaveMatches ? EMPTY.photos : EMPTY[isBlank(typed) ? 'query' : 'jobs'])}
          />
        }
        renderRow={(job) =>
          view === 'jobs' ? (
            <SearchResult
              job={job}
              words={words}
              onPress={() => navigation.navigate('DayJobs', { date: job.workDate, jobId: job.id })}
            />
          ) : (
            <PhotoGroup
              job={job}
              chosen={selection.chosen}
              onPress={selection.chosen ? selection.toggle : openPhoto}
              onLongPress={selection.toggle}
            />
          )
        }
      />
    </Screen>
  );
}
