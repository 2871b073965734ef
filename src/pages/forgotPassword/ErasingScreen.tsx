import type { ReactElement } from 'react';

import { Screen } from '../../components/frames/Screen';
import { ProgressSheet } from '../backup/ProgressSheet';

export function ErasingScreen({ percent }: { percent: number }): ReactElement {
  return <Screen sheet={<ProgressSheet title="Erasing everything" percent={percent} />} />;
}
