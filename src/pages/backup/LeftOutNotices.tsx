import type { ReactElement } from 'react';

import { Notice } from '../../components/notices/Notice';
import { formatDate } from '../../domain/dates';
import { countOf } from '../../domain/text';
import type { LeftOut } from '../../services/backup/leftOut';

const JOBS_NAMED = 5;

export function LeftOutNotices({ photos, ofJobs, drafts }: LeftOut): ReactElement {
  const lines = ofJobs
    .slice(0, JOBS_NAMED)
    .map(({ name, workDate }) => `${name}, ${formatDate(workDate, 'plain')}`);
  if (ofJobs.length > JOBS_NAMED)
    lines.push(`and ${countOf(ofJobs.length - JOBS_NAMED, 'more job')}`);
  return (
    <>
      <Notice
        tone="warning"
        says={
          photos > 0 && {
            message: `Left out: ${countOf(photos, 'photo')} that could not be read`,
            detail: lines.join('\n'),
          }
        }
      />
      <Notice
        tone="warning"
        says={drafts && { message: 'Left out: unsaved drafts and their photos.' }}
      />
    </>
  );
}
