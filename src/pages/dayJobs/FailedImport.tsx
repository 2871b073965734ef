import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextLink } from '../../components/buttons/TextLink';
import { Notice } from '../../components/notices/Notice';
import { useServices } from '../../hooks/useServices';
import type { ImportProgress } from '../../services/photos/PhotoImporter';
import { layout } from '../../theme/layout';

export function FailedImport({ item: { id, failure } }: { item: ImportProgress }): ReactElement {
  const { importer } = useServices();
  const detail = [failure?.message, failure?.detail].filter(Boolean).join('. ');
  return (
    <Notice says={{ message: 'A photo was not added', detail }}>
      <View style={layout.wrap}>
        <TextLink label="Try again" onPress={() => importer.retry(id)} />
        <TextLink label="Leave it out" onPress={() => void importer.dismiss(id)} />
      </View>
    </Notice>
  );
}
