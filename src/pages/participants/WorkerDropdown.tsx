import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { AppText } from '../../components/AppText';
import { AreaButton, TapArea } from '../../components/buttons/TapArea';
import { ChoiceField } from '../../components/fields/ChoiceField';
import type { RatedWorker } from '../../domain/records';
import { shieldTaps } from '../../feedback/TapShield';
import { usePresence } from '../../hooks/usePresence';
import type { CrewView } from '../../services/CrewService';
import { layout } from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';

const TITLE = 'Saved workers';

interface Props extends CrewView {
  names: Map<string, string>;
  value: string;
  error: string | undefined;
  onChoose: (worker: RatedWorker) => void;
}

/** The library's list, opened from a field of our own, which has a role and a pressed state. */
export function WorkerDropdown({
  job,
  workers,
  names,
  value,
  error,
  onChoose,
}: Props): ReactElement {
  const list = useRef<IDropdownRef>(null);
  // The list is a native modal, which would stay above the lock's cover.
  usePresence('background', () => list.current?.close());

  const choose = (worker: RatedWorker): void => {
    list.current?.close();
    shieldTaps();
    onChoose(worker);
  };

  const renderOption = (worker: RatedWorker): ReactElement => {
    const name = names.get(worker.id) ?? worker.name;
    const mark = job.crew.some(({ workerId }) => workerId === worker.id)
      ? 'On this job'
      : undefined;
    return (
      <TapArea onPress={() => choose(worker)} style={[layout.row, styles.option]}>
        <AreaButton label={name} accessibilityHint={mark} />
        <AppText style={layout.fill} aria-hidden>
          {name}
        </AppText>
        {mark && (
          <AppText variant="chip" color="accentText" inControl>
            {mark}
          </AppText>
        )}
      </TapArea>
    );
  };

  return (
    <View>
      <ChoiceField
        label="Worker"
        value={value}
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
        data={workers}
        labelField="name"
        valueField="id"
        placeholder=""
        onChange={choose}
        autoScroll={false}
        inverted={false}
        dropdownPosition="bottom"
        backgroundColor={colors.scrim}
        style={styles.anchor}
        containerStyle={styles.list}
        flatListProps={{
          accessibilityLabel: TITLE,
          role: 'group',
          ListHeaderComponent: (
            <AppText variant="title" role="heading" style={styles.title}>
              {TITLE}
            </AppText>
          ),
        }}
        renderRightIcon={() => null}
        renderItem={renderOption}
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
  title: { paddingHorizontal: 20, paddingVertical: 10 },
  option: { minHeight: sizes.field, paddingHorizontal: 20, paddingVertical: 8 },
});
