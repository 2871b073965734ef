import type { ReactElement } from 'react';

import { Card } from '../../components/cards/Card';
import { Figures } from '../../components/cards/Figures';
import type { Counts } from '../../domain/backupFormat';
import { groupDigits } from '../../domain/text';
import { surfaces } from '../../theme/surfaces';

export function CountsCard({ counts }: { counts: Counts }): ReactElement {
  const labelled = {
    Jobs: counts.jobs,
    Photos: counts.photos,
    Workers: counts.workers,
    Participants: counts.participants,
    Documents: counts.documents,
  };
  return (
    <Card style={surfaces.sunken}>
      <Figures
        figures={Object.entries(labelled).map(([label, count]) => ({
          label,
          value: groupDigits(count),
        }))}
      />
    </Card>
  );
}
