import type { ReactElement } from 'react';

import { useAction, type Action } from './useAction';
import { useRetainedState } from './useRetainedState';
import { useServices } from './useServices';
import { Button } from '../components/buttons/Button';
import { Notice } from '../components/notices/Notice';
import { Sheet } from '../components/sheets/Sheet';
import { countOf } from '../domain/text';
import type { PhotoRef } from '../services/photos/PhotoShareService';

const NOT_SHARED = { message: 'That could not be shared', detail: 'Please try again.' };

export interface PhotoSharing extends Pick<Action, 'busy' | 'failure'> {
  /** `onDone` is called if one share sheet took them all. */
  share: (photos: PhotoRef[], onDone?: () => void) => void;
  /** Where photos go one at a time, it asks before each, since a share sheet reports no cancel. */
  sheet: ReactElement | null;
}

export function usePhotoSharing(subject?: unknown): PhotoSharing {
  const { photoSharing } = useServices();
  const { run, busy, failure } = useAction(subject);
  const [toGo, setToGo] = useRetainedState<string[]>('photosToGo', []);

  return {
    busy,
    failure,
    share: (photos, onDone) =>
      run(async () => {
        const rest = await photoSharing.share(photos);
        setToGo(rest);
        if (rest.length === 0) onDone?.();
      }, NOT_SHARED),
    sheet:
      toGo.length === 0 ? null : (
        <Sheet
          title="Share the next photo"
          caption={`Here photos go one at a time. ${countOf(toGo.length, 'is', 'are')} still to go.`}
          onClose={() => setToGo([])}
          actions={
            <>
              <Button label="Cancel" tone="onCard" grow={1} onPress={() => setToGo([])} />
              <Button
                label="Share"
                icon="export"
                grow={1}
                busy={busy}
                onPress={() => run(() => photoSharing.send(toGo).then(setToGo), NOT_SHARED)}
              />
            </>
          }
        >
          <Notice says={failure} />
        </Sheet>
      ),
  };
}
