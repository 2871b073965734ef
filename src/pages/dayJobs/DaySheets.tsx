import type { ReactElement } from 'react';

import { ActionsSheet } from './ActionsSheet';
import { AddPhotoSheet } from './AddPhotoSheet';
import { CopySheet } from './CopySheet';
import type { DaySheet, OpenSheet, ShowDay } from './dayTypes';
import { MoveSheet } from './MoveSheet';
import { SaveChoiceSheet } from './SaveChoiceSheet';
import type { JobForm } from './useJobForm';
import type { PhotoPicking } from './usePhotoPicking';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { countOf, listOf } from '../../domain/text';
import { useToaster } from '../../feedback/toaster';
import { useServices } from '../../hooks/useServices';
import type { DayView } from '../../services/jobs/LedgerService';
import type { JobPhotos } from '../../services/photos/PhotoService';

interface Props {
  sheet: DaySheet;
  day: DayView;
  form: JobForm;
  photos: JobPhotos | undefined;
  picking: PhotoPicking;
  openSheet: OpenSheet;
  show: ShowDay;
}

function photosLost(photos: JobPhotos | undefined): (string | false)[] {
  const added = photos ? photos.stored.length + photos.arriving.length : 0;
  const failed = photos?.failed.length ?? 0;
  return [
    added > 0 && countOf(added, 'photo'),
    failed > 0 && `${countOf(failed, 'photo')} not added yet`,
  ];
}

/** The open sheet. Each is about the job or draft that is in the form. */
export function DaySheets({
  sheet,
  day,
  form,
  photos,
  picking,
  openSheet,
  show,
}: Props): ReactElement | null {
  const { jobs } = useServices();
  const toaster = useToaster();
  const job = day.selected;
  const close = (): void => openSheet(null);

  if (sheet.kind === 'photo')
    return <AddPhotoSheet freeSlots={photos?.freeSlots} picking={picking} onClose={close} />;
  if (sheet.kind === 'discard') {
    const lost = listOf([form.changed && 'what you typed', ...photosLost(photos)]);
    return (
      <ConfirmSheet
        title={job ? 'Discard your changes?' : 'Discard this draft?'}
        message={job ? 'The job stays as it was last saved.' : `This removes ${lost}.`}
        confirmLabel="Discard"
        onConfirm={() => form.discard().then(picking.clearFailure)}
        onClose={close}
      />
    );
  }
  if (job === null) return null;

  switch (sheet.kind) {
    case 'actions':
      return <ActionsSheet {...{ job, openSheet }} />;
    case 'renamed':
      return <SaveChoiceSheet {...{ job, form }} onChosen={close} onClose={close} />;
    case 'move':
      return <MoveSheet {...{ job, sheet, openSheet, show }} />;
    case 'copy':
      return form.changed ? (
        <SaveChoiceSheet
          {...{ job, form }}
          beforeCopy
          onChosen={(jobId) => openSheet({ ...sheet, jobId })}
          onClose={close}
        />
      ) : (
        <CopySheet {...{ job, sheet, openSheet }} />
      );
    case 'delete': {
      const pay = job.crew.length > 0 && `the pay of ${countOf(job.crew.length, 'worker')}`;
      const lost = listOf([...photosLost(photos), pay]);
      return (
        <ConfirmSheet
          title={`Delete “${job.name}”?`}
          message={`${lost && `This also removes ${lost}. `}It cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={async () => {
            await jobs.remove(job.id);
            show(job.workDate);
            toaster.show('Job deleted');
          }}
          onClose={close}
        />
      );
    }
  }
}
