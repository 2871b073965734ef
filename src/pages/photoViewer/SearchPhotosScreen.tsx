import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';

import { JobLink } from './JobLink';
import { PhotoViewer } from './PhotoViewer';
import { useJobPages } from '../../hooks/useJobPages';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

const READ_AHEAD = 5;

/** The photos of every job that a search found. */
export function SearchPhotosScreen({
  navigation,
  route,
}: ScreenProps<'SearchPhotos'>): ReactElement {
  const { words, index } = route.params;
  const { search } = useServices();
  // Each of these jobs has a photo, so that many of them reach the one that was tapped.
  const [openedAt] = useState(index);
  const pages = useJobPages(
    useCallback((page) => search.jobs(words, page, true), [search, words]),
    openedAt,
  );
  const totals = useLiveQuery(useCallback(() => search.totals(words), [search, words]));
  const jobs = pages.loaded?.jobs;
  const photos = useMemo(() => jobs?.flatMap((job) => job.photos), [jobs]);

  const loadMore = useEffectEvent(pages.loadMore);
  useEffect(() => {
    if (photos && index + READ_AHEAD >= photos.length) loadMore();
  }, [photos, index]);

  return (
    <PhotoViewer
      photos={photos}
      total={totals.data?.photos}
      query={pages}
      wantedIndex={index}
      onShow={(shown) => navigation.setParams({ index: shown })}
      renderCaption={({ jobId }) => {
        const job = jobs?.find(({ id }) => id === jobId);
        return (
          job && (
            <JobLink
              job={job}
              onPress={() => navigation.navigate('DayJobs', { date: job.workDate, jobId })}
            />
          )
        );
      }}
    />
  );
}
