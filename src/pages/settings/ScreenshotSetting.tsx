import { useCallback, type ReactElement } from 'react';

import { Card } from '../../components/cards/Card';
import { Checkbox } from '../../components/fields/Checkbox';
import { Notice } from '../../components/notices/Notice';
import { useAction } from '../../hooks/useAction';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';

export function ScreenshotSetting(): ReactElement | null {
  const { privacy } = useServices();
  const { data: allowed } = useLiveQuery(useCallback(() => privacy.allowsScreenshots(), [privacy]));
  const { run, failure } = useAction();
  if (typeof allowed !== 'boolean') return null;
  return (
    <Card>
      <Checkbox
        label="Allow screenshots"
        caption="The app switcher may then show your figures too."
        checked={allowed}
        onChange={(allow) => run(() => privacy.allowScreenshots(allow))}
      />
      <Notice says={failure} />
    </Card>
  );
}
