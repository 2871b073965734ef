import { useCallback, type ReactElement } from 'react';

import { CrewEditor } from './CrewEditor';
import { LoadingScreen } from '../../components/frames/LoadingScreen';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

export function ParticipantsScreen({
  navigation,
  route,
}: ScreenProps<'Participants'>): ReactElement {
  const { jobId } = route.params;
  const { crew } = useServices();
  const query = useLiveQuery(useCallback(() => crew.open(jobId), [crew, jobId]));
  if (!query.data) return <LoadingScreen title="Job Participants" query={query} />;
  return <CrewEditor {...query.data} onOpenWorkers={() => navigation.navigate('Workers')} />;
}
