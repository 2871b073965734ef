import type { ReactElement } from 'react';

import type { JobForm } from './useJobForm';
import { TextLink } from '../../components/buttons/TextLink';
import { Notice } from '../../components/notices/Notice';
import { ListRow } from '../../components/rows/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import type { Job } from '../../domain/records';
import { useAction } from '../../hooks/useAction';

interface Props {
  job: Job;
  form: JobForm;
  /** A copy is of the saved job, so the changes may also be discarded. */
  beforeCopy?: boolean;
  /** Given the job that is in the form afterwards. */
  onChosen: (jobId: string) => void;
  onClose: () => void;
}

/** Asks what the text that was typed over a saved job is meant for. */
export function SaveChoiceSheet({ job, form, beforeCopy, onChosen, onClose }: Props): ReactElement {
  const { run, failure } = useAction();
  const onThisJob = (step: () => Promise<void>): void =>
    run(() => step().then(() => onChosen(job.id)));
  return (
    <Sheet
      title={beforeCopy ? 'Save your changes first?' : 'Is this another job?'}
      caption={`You typed over “${job.name}”.`}
      onClose={onClose}
    >
      {form.renamed && (
        <ListRow
          inSheet
          icon="addCircle"
          title="Add as a new job"
          caption="The saved job stays as it is."
          onPress={() => run(() => form.saveAsNew().then(onChosen))}
        />
      )}
      <ListRow
        inSheet
        icon="edit"
        title="Change this job"
        caption="It keeps its crew and photos."
        onPress={() => onThisJob(form.save)}
      />
      {beforeCopy && (
        <ListRow
          inSheet
          icon="trash"
          title="Discard"
          caption="Copy the job as it was last saved."
          onPress={() => onThisJob(form.discard)}
        />
      )}
      <Notice says={failure} icon="info" />
      <TextLink label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
