import { useMemo, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/buttons/Tappable';
import { ChoiceField } from '../../components/fields/ChoiceField';
import type { Worker } from '../../domain/records';
import { usePresence } from '../../hooks/usePresence';
import { colors, radii, sizes } from '../../theme/tokens';

interface Option {
  id: string;
  label: string;
}

interface Props {
  workers: Worker[];
  chosenId: string | null;
  /** Shown for a participant whose worker is no longer in the list. */
  fallback: string;
  error: string | undefined;
  onChoose: (workerId: string) => void;
}

function optionsFor(workers: Worker[]): Option[] {
  const uses = new Map<string, number>();
  for (const { name } of workers) uses.set(name, (uses.get(name) ?? 0) + 1);
  return workers.map(({ id, name, contact }) => ({
    id,
    label: uses.get(name) === 1 ? name : `${name} (${contact || 'no contact'})`,
  }));
}

/** The library's list, opened from a field of our own, which has a role and a pressed state. */
export function WorkerDropdown({
  workers,
  chosenId,
  fallback,
  error,
  onChoose,
}: Props): ReactElement {
  const list = useRef<IDropdownRef>(null);
  const options = useMemo(() => optionsFor(workers), [workers]);
  // The list is a native modal, which would stay above the lock's cover.
  usePresence('background', () => list.current?.close());

  const choose = ({ id }: Option): void => {
    list.current?.close();
    onChoose(id);
  };

  return (
    <View>
      <ChoiceField
        label="Worker"
        value={options.find(({ id }) => id === chosenId)?.label ?? fallback}
        icon="down"
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          list.current?.open();
        }}
      />
      <Dropdown
        ref={list}
        mode="modal"
        data={options}
        labelField="label"
        valueField="id"
        placeholder=""
        onChange={choose}
        autoScroll={false}
        inverted={false}
        dropdownPosition="bottom"
        backgroundColor={colors.scrim}
        style={styles.anchor}
        containerStyle={styles.list}
        flatListProps={{ accessibilityLabel: 'Saved workers', role: 'group' }}
        renderRightIcon={() => null}
        renderItem={(option: Option) => (
          <Tappable label={option.label} onPress={() => choose(option)} style={styles.option}>
            <AppText>{option.label}</AppText>
          </Tappable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { height: 0, overflow: 'hidden' },
  list: {
    width: 284,
    maxHeight: '75%',
    paddingVertical: 8,
    overflow: 'hidden',
    borderWidth: 0,
    borderRadius: radii.card,
  },
  option: {
    minHeight: sizes.field,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
});
