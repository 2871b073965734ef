import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/buttons/Chip';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';

interface Props {
  typed: string;
  onChoose: (name: string) => void;
}

export function NameSuggestions({ typed, onChoose }: Props): ReactElement | null {
  const { search } = useServices();
  const { latest: names = [] } = useLiveQuery(
    useCallback(() => search.suggestNames(typed), [search, typed]),
  );
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {names.map((name) => (
        <Chip
          key={name}
          label={`Use the name ${name}`}
          text={name}
          onPress={() => onChoose(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { marginVertical: -6 }, chips: { gap: 6 } });
