import { useMemo, useState } from 'react';

import type { OpenSheet } from './dayTypes';
import type { JobSlot } from '../../domain/records';
import { useAction, type Action } from '../../hooks/useAction';
import { usePresence } from '../../hooks/usePresence';
import { useServices } from '../../hooks/useServices';

export interface PhotoPicking extends Pick<Action, 'failure' | 'clearFailure'> {
  pick: (source: 'camera' | 'album') => void;
  openSettings: () => void;
  cameraRefusal: 'denied' | 'blocked' | null;
  /** Whether this job's last photo came from the camera, so that another is likely. */
  justShot: boolean;
}

const FAILURES = {
  camera: {
    message: 'The camera could not be used',
    detail: 'Try again, or choose from the album.',
  },
  album: { message: 'The album did not hand over the photos', detail: 'Try again, one at a time.' },
  settings: { message: 'Settings could not be opened', detail: 'Open them from the home screen.' },
};

export function usePhotoPicking(slot: JobSlot, openSheet: OpenSheet): PhotoPicking {
  const { picker } = useServices();
  const { run, failure, clearFailure } = useAction(slot.id);
  const [cameraRefusal, setCameraRefusal] = useState<PhotoPicking['cameraRefusal']>(null);
  const [shotFor, setShotFor] = useState<string | null>(null);

  usePresence('foreground', () => {
    if (cameraRefusal === null) return;
    run(
      async () => (await picker.cameraAccess()) === 'granted' && setCameraRefusal(null),
      FAILURES.camera,
    );
  });

  return useMemo(
    () => ({
      failure,
      clearFailure,
      cameraRefusal,
      justShot: shotFor === slot.id,
      openSettings: () => run(() => picker.openSettings(), FAILURES.settings),
      pick: (source) =>
        run(async () => {
          const outcome = await picker.pick(slot, source).catch((error: unknown) => {
            openSheet(null);
            throw error;
          });
          if (outcome === 'denied' || outcome === 'blocked') return setCameraRefusal(outcome);
          if (source === 'camera') setCameraRefusal(null);
          if (outcome === 'cancelled') return;
          setShotFor(source === 'camera' ? slot.id : null);
          openSheet(null);
        }, FAILURES[source]),
    }),
    [picker, run, failure, clearFailure, cameraRefusal, shotFor, slot, openSheet],
  );
}
