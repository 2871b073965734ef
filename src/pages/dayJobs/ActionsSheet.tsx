import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { OpenSheet } from './dayTypes';
import { TextLink } from '../../components/buttons/TextLink';
import { Notice } from '../../components/notices/Notice';
import { ListRow } from '../../components/rows/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import type { LoggedJob } from '../../domain/records';
import { countOf } from '../../domain/text';
import { usePhotoSharing } from '../../hooks/usePhotoSharing';
import type { ScreenProps } from '../../routes/routeParams';

/** What a job's dots offer. */
export function ActionsSheet({
  job,
  openSheet,
}: {
  job: LoggedJob;
  openSheet: OpenSheet;
}): ReactElement {
  const navigation = useNavigation<ScreenProps<'DayJobs'>['navigation']>();
  const sharing = usePhotoSharing();
  const close = (): void => openSheet(null);
  if (sharing.sheet) return sharing.sheet;

  return (
    <Sheet title={job.name} onClose={close}>
      <ListRow
        inSheet
        icon="calendar"
        title="Move to date"
        caption="With its photos and crew."
        onPress={() => openSheet({ kind: 'move', jobId: job.id })}
      />
      <ListRow
        inSheet
        icon="copy"
        title="Copy to dates"
        caption="Name, details, crew and pay."
        onPress={() => openSheet({ kind: 'copy', jobId: job.id })}
      />
      <ListRow
        inSheet
        icon="search"
        title="All days of this job"
        caption="With their totals and photos."
        onPress={() => {
          close();
          navigation.navigate('Search', { query: job.name });
        }}
      />
      <ListRow
        inSheet
        icon="export"
        title="Share photos"
        caption={
          job.photos.length > 0
            ? `${countOf(job.photos.length, 'photo')} of this day.`
            : 'This job has none.'
        }
        disabled={job.photos.length === 0 || sharing.busy}
        onPress={() => sharing.share(job.photos, close)}
      />
      <Notice says={sharing.failure} icon="info" />
      <TextLink label="Cancel" onPress={close} />
    </Sheet>
  );
}
