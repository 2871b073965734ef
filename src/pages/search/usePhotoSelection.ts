import { Refusal } from '../../domain/errors';
import { PHOTOS_PER_SHARE, SHARE_LIMIT } from '../../domain/photoRules';
import type { SearchWord } from '../../domain/searchWords';
import { useTapShield } from '../../feedback/TapShield';
import { useAction, type Action } from '../../hooks/useAction';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { PhotoRef } from '../../services/photos/PhotoShareService';

export interface PhotoSelection extends Pick<Action, 'failure'> {
  /** Null unless photos are being selected. */
  chosen: PhotoRef[] | null;
  start: () => void;
  stop: () => void;
  toggle: (photo: PhotoRef) => void;
  chooseAll: () => void;
}

export function usePhotoSelection(words: SearchWord[]): PhotoSelection {
  const { search } = useServices();
  const [chosen, setChosen] = useRetainedState<PhotoRef[] | null>('chosen', null);
  const { run, failure } = useAction(chosen === null);
  // The buttons at the bottom change.
  useTapShield(String(chosen === null));

  const choose = async (photos: PhotoRef[], ifTooMany: string): Promise<void> => {
    setChosen(photos.slice(0, PHOTOS_PER_SHARE));
    if (photos.length > PHOTOS_PER_SHARE) throw new Refusal(SHARE_LIMIT, ifTooMany);
  };

  return {
    chosen,
    failure,
    start: () => setChosen([]),
    stop: () => setChosen(null),
    toggle: (photo) => {
      const others = chosen?.filter(({ id }) => id !== photo.id) ?? [];
      const wasChosen = others.length < (chosen?.length ?? 0);
      run(() => choose(wasChosen ? others : [...others, photo], 'Send the rest in another.'));
    },
    chooseAll: () =>
      run(
        async () => {
          const jobs = await search.jobs(words, { after: null, limit: PHOTOS_PER_SHARE + 1 }, true);
          await choose(
            jobs.flatMap((job) => job.photos),
            'The newest are selected.',
          );
        },
        { message: 'The photos could not be loaded' },
      ),
  };
}
