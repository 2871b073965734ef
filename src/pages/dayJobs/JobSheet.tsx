import type { ReactElement } from 'react';

import { CopySheet } from './CopySheet';
import type { DaySheet, OpenSheet, ShowDay } from './dayTypes';
import { MoveSheet } from './MoveSheet';
import { TextLink } from '../../components/buttons/TextLink';
import { ListRow } from '../../components/rows/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { countOf } from '../../domain/text';
import { useToaster } from '../../feedback/toaster';
import { useServices } from '../../hooks/useServices';
import type { DayView } from '../../services/jobs/LedgerService';

interface Props {
  sheet: DaySheet;
  day: DayView;
  /** Of the job in the form. */
  photoCount: number;
  openSheet: OpenSheet;
  show: ShowDay;
  onDiscard: () => Promise<void>;
}

/** The sheets that act on one job or its draft. */
export function JobSheet({
  sheet,
  day,
  photoCount,
  openSheet,
  show,
  onDiscard,
}: Props): ReactElement | null {
  const { jobs } = useServices();
  const toaster = useToaster();
  const job = day.jobs.find(({ id }) => id === sheet.jobId);
  const close = (): void => openSheet(null);
  const photos = countOf(photoCount, 'photo');

  if (sheet.kind === 'discard') {
    const lost = photoCount > 0 ? `What you typed and ${photos}` : 'What you typed';
    return (
      <ConfirmSheet
        title={job ? 'Discard your changes?' : 'Discard this draft?'}
        message={job ? 'The job stays as it was last saved.' : `${lost} will be removed.`}
        confirmLabel="Discard"
        onConfirm={onDiscard}
        onClose={close}
      />
    );
  }
  if (job === undefined) return null;
  if (sheet.kind === 'move') return <MoveSheet {...{ job, sheet, openSheet, show }} />;
  if (sheet.kind === 'copy') return <CopySheet {...{ job, sheet, openSheet }} />;
  if (sheet.kind === 'delete') {
    return (
      <ConfirmSheet
        title={`Delete “${job.name}”?`}
        message={`${photos} and the pay of ${countOf(job.crew.length, 'worker')} go with it. This cannot be undone.`}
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
  return (
    <Sheet title={job.name} onClose={close}>
      <ListRow
        inSheet
        icon="calendar"
        title="Move to date"
        caption="With its photos and crew."
        onPress={() => openSheet({ ...sheet, kind: 'move' })}
      />
      <ListRow
        inSheet
        icon="copy"
        title="Copy to dates"
        caption="The name, details, crew and pay."
        onPress={() => openSheet({ ...sheet, kind: 'copy' })}
      />
      <TextLink label="Cancel" onPress={close} />
    </Sheet>
  );
}
